import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectIsFooterLocked } from '../../data/slices/footerLock.js';
import { createStyleHook, sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { RoundButton } from '../controls/RoundButton.jsx';
import { ConnectionBanner } from './ConnectionBanner.jsx';

// Below this width, Home's three buttons do not fit beside a large title.
const LARGE_TITLE_MIN_WIDTH = 350;

function Footer({ children }) {
  const styles = useStyles();
  const isLocked = useSelector(selectIsFooterLocked);
  return <View style={[styles.footer, isLocked && styles.locked]}>{children}</View>;
}

/**
 * The frame of every screen. A tab has a large title; any other screen has a back button, and may
 * have `titleElement` instead of a title. The banner reports a failed refetch of `query`.
 */
export function Screen({ isTab, title, titleElement, query, actions, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const styles = useStyles();

  // The tab bar covers the bottom inset.
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <ConnectionBanner hasQueryFailed={Boolean(query?.data && query.error)} />
        <View style={styles.header}>
          {!isTab && (
            <RoundButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={isTab ? styles.tabTitle : styles.content}>
            {title ? (
              <AppText
                variant={isTab && width >= LARGE_TITLE_MIN_WIDTH ? 'display' : 'heading'}
                role="heading"
              >
                {title}
              </AppText>
            ) : (
              titleElement
            )}
          </View>
          {actions}
        </View>
        <View style={styles.content}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  // With large text, the actions move below a tab's title instead of breaking it.
  tabTitle: { flexGrow: 1, maxWidth: '100%' },
  header: {
    minHeight: sizes.control + 2 * spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  locked: { pointerEvents: 'none' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
