import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { clearAccount } from '../services/session.js';
import { AppText } from './AppText.jsx';
import { PillButton } from './controls/PillButton.jsx';
import { SummaryCard } from './SummaryCard.jsx';

export function ExpiredSessionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return (
    <SummaryCard label={t('account.expiredTitle')}>
      <AppText color="onCard">{t('account.expiredMessage')}</AppText>
      <PillButton
        variant="accent"
        label={t('signIn.action')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <PillButton
        variant="card"
        label={t('account.removeData')}
        onPress={() => dispatch(clearAccount())}
      />
    </SummaryCard>
  );
}
