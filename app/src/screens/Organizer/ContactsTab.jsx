import { canManageOrganizer, isModerator } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { InfoRow } from '../../components/InfoRow.jsx';
import { ContactList } from '../../components/organizers/ContactList.jsx';
import { ReportRow } from '../../components/ReportRow.jsx';
import { useRecordDeletion } from '../../components/useRecordDeletion.js';
import { selectUser } from '../../data/slices/session.js';

export function ContactsTab({ organizer, hasEvents, reportLines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const deleteRecord = useRecordDeletion('organizers');

  function applyForPage() {
    const nextRoute = ['Application', { organizerId: organizer.id }];
    if (user) navigation.navigate(...nextRoute);
    else navigation.navigate('SignIn', { nextRoute });
  }

  async function deletePage() {
    if (await deleteRecord(organizer)) navigation.goBack();
  }

  return (
    <View>
      <ContactList organizer={organizer} />
      {!canManageOrganizer(user, organizer.id) && (
        <InfoRow
          icon="account-plus-outline"
          title={t('organizer.claim')}
          subtitle={t('organizer.claimHint')}
          onPress={applyForPage}
        />
      )}
      <ReportRow lines={reportLines} />
      {isModerator(user) && !hasEvents && (
        <InfoRow
          icon="trash-can-outline"
          color="error"
          title={t('organizer.delete')}
          onPress={deletePage}
        />
      )}
    </View>
  );
}
