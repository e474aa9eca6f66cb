import { canContribute, canManageOrganizer, isScheduled } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { findOpenSubmission } from '../../components/submissions/submissionRules.js';
import { useOwnSubmissionsQuery } from '../../data/recordQueries.js';
import { selectUser } from '../../data/slices/session.js';

function ActionRows({ event, user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: submissions = [] } = useOwnSubmissionsQuery();

  const eventId = event.id;
  const isMember = canManageOrganizer(user, event.organizerId);
  const isSubmitter = submissions.some(
    ({ kind, targetId }) => kind === 'event' && targetId === eventId,
  );
  const cancellation = findOpenSubmission(submissions, 'cancellation', eventId);

  return (
    <Section title={t('settings.contribute')}>
      <InfoRow
        icon="image-plus-outline"
        title={t('hub.addMedia')}
        onPress={() => navigation.navigate('MediaUpload', { eventId })}
      />
      {(isMember || isSubmitter) && (
        <>
          <InfoRow
            icon="pencil-outline"
            title={t('eventEditor.editTitle')}
            onPress={() => navigation.navigate('EventEditor', { eventId })}
          />
          <InfoRow
            icon="content-copy"
            title={t('eventEditor.duplicate')}
            onPress={() => navigation.navigate('EventEditor', { eventId, isDuplicate: true })}
          />
        </>
      )}
      {isMember && isScheduled(event) && (
        <InfoRow
          icon="calendar-remove-outline"
          color="error"
          title={t('cancellation.title')}
          onPress={() =>
            navigation.navigate('CancelEvent', {
              eventId,
              title: event.title,
              submission: cancellation,
            })
          }
        />
      )}
    </Section>
  );
}

export function ContributorActions({ event }) {
  const user = useSelector(selectUser);
  return canContribute(user) ? <ActionRows event={event} user={user} /> : null;
}
