import { MAX_NAME_LENGTH } from '@amberlap/shared';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { createStyleHook, radii, sizes, spacing, typography } from '../../theme/index.js';
import { FieldFrame } from './FieldFrame.jsx';
import { KEYBOARDS } from './keyboards.js';

/**
 * A framed text input. `keyboard` is a key of KEYBOARDS, and `action` a control beside the input.
 * `maxLength` is only named in the error, because a limit on the input would cut pasted text.
 */
export function TextBox({
  name,
  label,
  hint,
  errorCode,
  maxLength = MAX_NAME_LENGTH,
  keyboard,
  isMultiline,
  action,
  ...inputProps
}) {
  const styles = useStyles();

  return (
    <FieldFrame name={name} label={label} hint={hint} errorCode={errorCode} maxLength={maxLength}>
      <View style={styles.row}>
        <TextInput
          mode="outlined"
          aria-label={label}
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
