import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { RoundButton } from '../../components/controls/RoundButton.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { EmptyState } from '../../components/layout/EmptyState.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ScreenList } from '../../components/layout/ScreenList.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { OrganizerLogo } from '../../components/organizers/OrganizerLogo.jsx';
import { selectEvents, selectOrganizers } from '../../data/slices/catalog.js';
import { selectPhaseGetter } from '../../data/slices/clock.js';
import { selectUser } from '../../data/slices/session.js';
import { useScreenQuery } from '../../hooks/queryHooks.js';
import { isOpen } from '../../rules/submissions.js';
import { buildHubItems } from './buildHubItems.js';
import { ApprovedSubmissionRow, PublishedEventRow, WorkingCopyRow } from './HubRows.jsx';

export function ContributorHubScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const events = useSelector(selectEvents);
  const organizers = useSelector(selectOrganizers);
  const getPhase = useSelector(selectPhaseGetter);
  const query = useScreenQuery('getOwnSubmissions');
  const submissions = query.data;
  const items = useMemo(
    () => submissions && buildHubItems({ submissions, events, user, getPhase }),
    [submissions, events, user, getPhase],
  );

  const ownOrganizers = organizers.filter(({ id }) => user?.organizerIds.includes(id));
  const newEventAction = {
    label: t('eventEditor.newTitle'),
    onPress: () => navigation.navigate('EventEditor', { organizerId: ownOrganizers[0]?.id }),
  };

  function renderItem({ groupName, event, submission }) {
    if (groupName) return <Section title={t(`hubGroup.${groupName}`)} />;
    if (event) return <PublishedEventRow event={event} user={user} />;
    return isOpen(submission) ? (
      <WorkingCopyRow copy={submission} />
    ) : (
      <ApprovedSubmissionRow submission={submission} />
    );
  }

  const header = (
    <View>
      {ownOrganizers.map(organizer => (
        <InfoRow
          key={organizer.id}
          leading={<OrganizerLogo organizer={organizer} />}
          title={organizer.name}
          subtitle={t('hub.pageHint')}
          onPress={() => navigation.navigate('Organizer', { organizerId: organizer.id })}
        />
      ))}
      <InfoRow
        icon="image-plus-outline"
        title={t('hub.addMedia')}
        onPress={() => navigation.navigate('MediaUpload')}
      />
    </View>
  );

  return (
    <Screen
      title={t('hub.title')}
      query={query}
      actions={<RoundButton variant="accent" icon="plus" {...newEventAction} />}
    >
      <ScreenList
        query={query}
        items={items}
        renderItem={renderItem}
        header={header}
        emptyState={
          <EmptyState icon="tray-arrow-up" title={t('hub.empty')} message={t('hub.emptyHint')} />
        }
      />
    </Screen>
  );
}
