import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Modal, Portal } from 'react-native-paper';
import { createStyleHook, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.jsx';

const MAX_HEIGHT_FRACTION = 0.8;

/** A dialog that is open while mounted. Android's back button calls `onDismiss`. */
export function AppDialog({ title, actions, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS Paper's Surface is two views, so a percentage would refer to the dialog's own height.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, { maxHeight }]}
      >
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {children}
        <View style={styles.actions}>{actions}</View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook(colors => ({
  dialog: {
    gap: spacing.md,
    margin: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
}));
