import { canContribute, canEditEvent, canManageOrganizer } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useEventActions } from '../../components/events/useEventActions.js';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { selectUser } from '../../data/slices/session.js';

export function ContributorActions({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const { editAction, duplicateAction, statusAction } = useEventActions(event.id);

  if (!canContribute(user)) return null;

  return (
    <Section title={t('settings.contribute')}>
      <InfoRow
        icon="image-plus-outline"
        title={t('hub.addMedia')}
        onPress={() => navigation.navigate('MediaUpload', { eventId: event.id })}
      />
      {canEditEvent(user, event) && (
        <>
          <InfoRow {...editAction} />
          <InfoRow {...duplicateAction} />
        </>
      )}
      {canManageOrganizer(user, event.organizerId) && <InfoRow {...statusAction} />}
    </Section>
  );
}
