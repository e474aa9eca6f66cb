import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ExpiredSessionCard } from '../../components/ExpiredSessionCard.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { OverflowView } from '../../components/layout/OverflowView.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { selectIsSessionExpired, selectToken } from '../../data/slices/session.js';
import { spacing } from '../../theme/index.js';
import { RiderEvents } from './RiderEvents.jsx';

export function MyEventsScreen({ navigation }) {
  const { t } = useTranslation();
  const token = useSelector(selectToken);
  const isExpired = useSelector(selectIsSessionExpired);

  if (token) return <RiderEvents />;

  return (
    <Screen isTab title={t('myEvents.title')}>
      <OverflowView>
        {isExpired ? (
          <View style={styles.card}>
            <ExpiredSessionCard />
          </View>
        ) : (
          <EmptyState
            icon="racing-helmet"
            title={t('myEvents.guestTitle')}
            message={t('signIn.benefits')}
            action={{ label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') }}
          />
        )}
      </OverflowView>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.lg } });
