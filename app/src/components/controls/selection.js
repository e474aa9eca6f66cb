// A selection is one value, or an array if several values can be selected.

export const getSelectionRole = selection => (Array.isArray(selection) ? 'checkbox' : 'radio');

export const isSelected = (selection, value) => [selection].flat().includes(value);

/** Returns the selection after a press on `value`. */
export function applySelection(selection, value) {
  if (!Array.isArray(selection)) return value;
  return selection.includes(value)
    ? selection.filter(item => item !== value)
    : [...selection, value];
}
