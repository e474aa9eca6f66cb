import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../controls/PillButton.jsx';
import { RoundButton } from '../controls/RoundButton.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { useField } from './useField.js';

/** Removes the rows of a ListField that were left blank, so that they cause no error. */
export function removeBlankRows({ methods }, name, isBlank) {
  const rows = methods.getValues(name);
  if (rows.some(isBlank))
    methods.setValue(
      name,
      rows.filter(row => !isBlank(row)),
    );
}

/**
 * Edits an array. `getRowName(number)` names a row, and `renderRow` receives
 * `{ value, error, onChange, rowName, removeButton }`.
 */
export function ListField({
  name,
  label,
  hint,
  addLabel,
  maxCount,
  emptyRow,
  getRowName,
  renderRow,
}) {
  const { t } = useTranslation();
  const { value: rows, setValue, error } = useField(name);

  function buildRowProps(value, index) {
    const rowName = getRowName(index + 1);
    const removeRow = () => setValue(rows.filter((row, rowIndex) => rowIndex !== index));
    return {
      value,
      rowName,
      error: error?.[index],
      onChange: newValue =>
        setValue(rows.map((row, rowIndex) => (rowIndex === index ? newValue : row))),
      removeButton: (
        <RoundButton icon="close" label={`${t('common.remove')}: ${rowName}`} onPress={removeRow} />
      ),
    };
  }

  return (
    <FieldFrame name={name} label={label} hint={hint}>
      {rows.map((row, index) => (
        <Fragment key={index}>{renderRow(buildRowProps(row, index))}</Fragment>
      ))}
      {rows.length < maxCount && (
        <WrapRow>
          <PillButton icon="plus" label={addLabel} onPress={() => setValue([...rows, emptyRow])} />
        </WrapRow>
      )}
    </FieldFrame>
  );
}
