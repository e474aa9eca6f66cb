import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppDialog } from '../AppDialog.jsx';
import { CheckRow } from '../controls/CheckRow.jsx';
import { PillButton } from '../controls/PillButton.jsx';
import { applySelection, getSelectionRole, isSelected } from '../controls/selection.js';
import { EmptyState } from '../layout/EmptyState.jsx';
import { PickerButton } from './PickerButton.jsx';

/**
 * Picks from a long list of `{ value, label }` in a dialog. An array `selection` allows several.
 * With `onPropose`, the dialog offers "Not listed?".
 */
export function OptionPicker({
  label,
  placeholder,
  options,
  selection,
  onChange,
  onPropose,
  style,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const role = getSelectionRole(selection);
  const selectedLabels = options
    .filter(option => isSelected(selection, option.value))
    .map(option => option.label);

  const closeDialog = () => setIsOpen(false);

  function selectValue(value) {
    onChange(applySelection(selection, value));
    if (role === 'radio') closeDialog();
  }

  function proposeOption() {
    closeDialog();
    onPropose();
  }

  const renderOption = ({ item }) => (
    <CheckRow
      role={role}
      label={item.label}
      isChecked={isSelected(selection, item.value)}
      onPress={() => selectValue(item.value)}
    />
  );

  return (
    <>
      <PickerButton
        label={label}
        placeholder={placeholder}
        valueText={selectedLabels.join(', ')}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <AppDialog
          title={label}
          onDismiss={closeDialog}
          actions={
            <>
              {onPropose && <PillButton label={t('form.notListed')} onPress={proposeOption} />}
              <PillButton label={t('common.done')} onPress={closeDialog} />
            </>
          }
        >
          <FlatList
            data={options}
            renderItem={renderOption}
            keyExtractor={option => option.value}
            initialNumToRender={16}
            ListEmptyComponent={<EmptyState title={t('form.noOptions')} />}
          />
        </AppDialog>
      )}
    </>
  );
}
