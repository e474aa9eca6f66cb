// NFD separates diacritics from their letters, except the stroke of the Polish "ł".
const foldText = text =>
  text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ł', 'l');

/** Lists the organizers whose name contains every word of `searchText`, in alphabetical order. */
export function searchOrganizers(organizers, searchText, language) {
  const words = foldText(searchText).split(/\s+/);
  const collator = new Intl.Collator(language);
  return organizers
    .filter(({ name }) => words.every(word => foldText(name).includes(word)))
    .sort((a, b) => collator.compare(a.name, b.name));
}
