import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme/index.js';
import { EmptyState } from './layout/EmptyState.jsx';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('error.crashTitle')}
        message={t('error.crashHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </SafeAreaView>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
