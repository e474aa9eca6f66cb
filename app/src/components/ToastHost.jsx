import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { dismissToast, selectToast } from '../data/slices/toast.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { restoreAttendance } from '../services/attendance.js';
import { copyText, openLink } from '../services/links.js';
import { createStyleHook, radii, sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './controls/Touchable.jsx';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 80;
// Clears the column of Attend and Follow buttons, so the next tap there never reaches the toast.
const RIGHT_OFFSET = spacing.lg + spacing.xl + sizes.control + spacing.xs;

const ACTIONS = {
  copy: { labelKey: 'common.copy', createThunk: copyText },
  register: { labelKey: 'event.register', createThunk: openLink },
  undoRemoval: { labelKey: 'common.undo', createThunk: restoreAttendance },
  openSettings: { labelKey: 'tab.Settings', tabName: 'Settings' },
};

function Toast({ id, messageKey, values, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  const message = t(messageKey, values);
  const { labelKey, createThunk, tabName } = ACTIONS[action?.name] ?? {};

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(dismissToast(id)),
      action ? ACTION_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, id, action]);

  function runAction() {
    dispatch(dismissToast(id));
    if (tabName) navigation.navigate('Tabs', { screen: tabName }, { pop: true });
    else dispatch(createThunk(action.argument));
  }

  return (
    <View role="status" style={[styles.toast, { bottom: BOTTOM_OFFSET + insets.bottom }]}>
      <AppText variant="caption" color="onCard" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="title" color="accent">
            {t(labelKey)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost() {
  const toast = useSelector(selectToast);
  return toast && <Toast key={toast.id} {...toast} />;
}

const useStyles = createStyleHook(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: RIGHT_OFFSET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.cardControl,
    backgroundColor: colors.card,
  },
  message: { flexGrow: 1, flexBasis: 150, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
