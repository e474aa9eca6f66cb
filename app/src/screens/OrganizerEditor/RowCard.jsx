import { View } from 'react-native';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { OptionPicker } from '../../components/forms/OptionPicker.jsx';
import { createStyleHook, radii, spacing } from '../../theme/index.js';

/** A row of a ListField: a picker beside `removeButton`, above the row's other inputs. */
export function RowCard({ errorCode, removeButton, children, ...pickerProps }) {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <FieldFrame errorCode={errorCode}>
        <View style={styles.header}>
          <OptionPicker style={styles.picker} {...pickerProps} />
          {removeButton}
        </View>
      </FieldFrame>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  header: { flexDirection: 'row', gap: spacing.sm },
  picker: { flex: 1 },
}));
