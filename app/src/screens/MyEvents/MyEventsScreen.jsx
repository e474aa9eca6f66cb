import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { OverflowView } from '../../components/layout/OverflowView.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { selectUserId } from '../../data/slices/session.js';
import { RiderEvents } from './RiderEvents.jsx';

export function MyEventsScreen({ navigation }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);

  if (userId) return <RiderEvents />;

  return (
    <Screen isTab title={t('myEvents.title')}>
      <OverflowView>
        <EmptyState
          icon="racing-helmet"
          title={t('myEvents.guestTitle')}
          message={t('signIn.benefits')}
          action={{ label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') }}
        />
      </OverflowView>
    </Screen>
  );
}
