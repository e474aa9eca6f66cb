import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../data/slices/connection.js';
import { useRefresh } from '../../hooks/useRefresh.js';
import { spacing, useColors } from '../../theme/index.js';
import { EmptyState } from './EmptyState.jsx';

/** The signed-out, loading, not-found, offline or error state of a `query` that has no data. */
export function QueryState({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isOffline = useSelector(selectIsOffline);
  const { refreshScreen } = useRefresh(query);

  const retryAction = { label: t('common.retry'), onPress: refreshScreen };

  if (query.needsSignIn) {
    const signInAction = {
      label: t('signIn.action'),
      onPress: () => navigation.navigate('SignIn'),
    };
    return <EmptyState icon="lock-outline" title={t('signIn.required')} action={signInAction} />;
  }
  if (!query.error || query.isFetching) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.textSecondary}
        accessibilityLabel={t('common.loading')}
        style={styles.spinner}
      />
    );
  }
  if (query.error.code === 'NOT_FOUND') {
    const backAction = { label: t('common.goBack'), onPress: () => navigation.goBack() };
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title={t('error.notFoundTitle')}
        message={t('error.notFoundHint')}
        action={backAction}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('offline.title')}
        message={t('offline.hint')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('error.loadTitle')}
      message={t('error.loadHint')}
      action={retryAction}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
