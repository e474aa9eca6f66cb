import { sortByName } from '../rules/search.js';

/** Returns `{ value, label }` for each value, with the translation `${keyPrefix}.${value}`. */
export const listOptions = (values, keyPrefix, t) =>
  values.map(value => ({ value, label: t(`${keyPrefix}.${value}`) }));

export const listNameOptions = (records, language) =>
  sortByName(records, language).map(({ id, name }) => ({ value: id, label: name }));
