import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { createStyleHook, radii, sizes, spacing, typography } from '../../theme/index.js';
import { FieldFrame } from './FieldFrame.jsx';
import { KEYBOARDS } from './keyboards.js';
import { useField } from './useField.js';

/** `keyboard` is a key of KEYBOARDS. `action` is a control beside the input. */
export function TextField({
  name,
  label,
  hint,
  keyboard,
  isMultiline,
  action,
  onValueChange,
  ...inputProps
}) {
  const styles = useStyles();
  const { value, setValue, errorCode, attachInput } = useField(name);

  function handleChange(text) {
    setValue(text);
    onValueChange?.(text);
  }

  return (
    <FieldFrame label={label} hint={hint} errorCode={errorCode}>
      <View style={styles.row}>
        <TextInput
          ref={attachInput}
          mode="outlined"
          aria-label={label}
          value={value}
          onChangeText={handleChange}
          error={Boolean(errorCode)}
          multiline={isMultiline}
          enterKeyHint={isMultiline ? 'enter' : 'done'}
          style={[styles.input, !isMultiline && styles.singleLine]}
          contentStyle={isMultiline && styles.multiline}
          outlineStyle={styles.outline}
          {...KEYBOARDS[keyboard]}
          {...inputProps}
        />
        {action}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    fontSize: typography.body.fontSize,
    backgroundColor: colors.surface,
  },
  singleLine: { height: sizes.control },
  multiline: { minHeight: 2.5 * sizes.control, paddingTop: spacing.md, paddingBottom: spacing.md },
  outline: { borderRadius: radii.row },
}));
