import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { AppDialog } from '../AppDialog.jsx';
import { AppText } from '../AppText.jsx';
import { PillButton } from '../controls/PillButton.jsx';
import { applySelection, getSelectionRole, isSelected } from '../controls/selection.js';
import { Touchable } from '../controls/Touchable.jsx';
import { Icon } from '../Icon.jsx';
import { EmptyState } from '../layout/EmptyState.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { PickerButton } from './PickerButton.jsx';
import { useField } from './useField.js';

const CHECKED_ICONS = { radio: 'radiobox-marked', checkbox: 'checkbox-marked' };
const UNCHECKED_ICONS = { radio: 'radiobox-blank', checkbox: 'checkbox-blank-outline' };

/** Picks from a long list of `{ value, label }` in a dialog. An array value allows several. */
export function SelectField({ name, label, hint, options }) {
  const { t } = useTranslation();
  const { value: selection, setValue, errorCode } = useField(name);
  const [isOpen, setIsOpen] = useState(false);

  const role = getSelectionRole(selection);
  const selectedLabels = options
    .filter(option => isSelected(selection, option.value))
    .map(option => option.label);

  const closeDialog = () => setIsOpen(false);

  function selectValue(value) {
    setValue(applySelection(selection, value));
    if (role === 'radio') closeDialog();
  }

  function renderOption({ item }) {
    const isChecked = isSelected(selection, item.value);
    return (
      <Touchable
        role={role}
        aria-checked={isChecked}
        onPress={() => selectValue(item.value)}
        style={styles.option}
      >
        <Icon name={(isChecked ? CHECKED_ICONS : UNCHECKED_ICONS)[role]} />
        <AppText style={styles.optionLabel}>{item.label}</AppText>
      </Touchable>
    );
  }

  return (
    <FieldFrame label={label} hint={hint} errorCode={errorCode}>
      <PickerButton
        label={label}
        valueText={selectedLabels.join(', ')}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog
          title={label}
          onDismiss={closeDialog}
          actions={<PillButton label={t('common.done')} onPress={closeDialog} />}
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
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  optionLabel: { flex: 1 },
});
