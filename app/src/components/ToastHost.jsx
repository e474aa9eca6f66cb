import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { dismissToast, selectToast } from '../data/slices/toast.js';
import { radii, sizes } from '../theme/index.js';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 72;

export function ToastHost() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  if (!toast) return null;

  const action = toast.action && {
    label: t(toast.action.labelKey),
    onPress: () => dispatch(toast.action.thunk),
    contentStyle: styles.action,
  };
  return (
    <Snackbar
      key={toast.id}
      visible
      action={action}
      duration={action ? ACTION_DURATION_MS : DURATION_MS}
      onDismiss={() => dispatch(dismissToast(toast.id))}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {t(toast.messageKey, toast.values)}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { borderRadius: radii.row },
  action: { minHeight: sizes.touchTarget },
});
