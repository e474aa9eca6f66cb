import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { PillButton } from '../../components/controls/PillButton.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { OrganizerLogo } from '../../components/organizers/OrganizerLogo.jsx';
import { organizersApi } from '../../data/api/organizersApi.js';
import { useOwnSubmissionsQuery } from '../../data/recordQueries.js';
import { selectUser } from '../../data/slices/session.js';
import { useCachedQuery } from '../../data/useCachedQuery.js';
import { OwnSubmissionRow } from './OwnSubmissionRow.jsx';

export function ContributorHubScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const query = useOwnSubmissionsQuery();
  const { data: organizers = [] } = useCachedQuery(organizersApi.getOrganizers);

  const ownOrganizers = organizers.filter(({ id }) => user?.organizerIds.includes(id));

  const header = (
    <>
      <WrapRow>
        <PillButton
          variant="accent"
          icon="plus"
          label={t('eventEditor.newTitle')}
          onPress={() => navigation.navigate('EventEditor', { organizerId: user?.organizerIds[0] })}
        />
        <PillButton
          icon="image-plus-outline"
          label={t('hub.addMedia')}
          onPress={() => navigation.navigate('MediaUpload')}
        />
      </WrapRow>
      {ownOrganizers.map(organizer => (
        <InfoRow
          key={organizer.id}
          leading={<OrganizerLogo organizer={organizer} />}
          title={t('organizerEditor.title')}
          subtitle={organizer.name}
          onPress={() => navigation.navigate('OrganizerEditor', { organizerId: organizer.id })}
        />
      ))}
      <AppText variant="label" color="textSecondary" role="heading">
        {t('hub.submissions')}
      </AppText>
    </>
  );

  return (
    <Screen title={t('hub.title')}>
      <ScreenList
        query={query}
        items={query.data}
        renderItem={submission => <OwnSubmissionRow submission={submission} />}
        header={header}
        emptyState={
          <EmptyState icon="tray-arrow-up" title={t('hub.empty')} message={t('hub.emptyHint')} />
        }
      />
    </Screen>
  );
}
