import { Chip } from './Chip.jsx';
import { applySelection, getSelectionRole, isSelected } from './selection.js';

/** One chip per `{ value, label, leading? }`. An array `selection` allows several values. */
export function Chips({ options, selection, onChange }) {
  return options.map(({ value, ...chipProps }) => (
    <Chip
      key={value}
      role={getSelectionRole(selection)}
      isSelected={isSelected(selection, value)}
      onPress={() => onChange(applySelection(selection, value))}
      {...chipProps}
    />
  ));
}
