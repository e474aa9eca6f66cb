import { formatPhone, getLocalizedText, hasDate } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { LinkedText } from '../../components/LinkedText.jsx';
import { OrganizerLogo } from '../../components/organizers/OrganizerLogo.jsx';
import { selectDeviceTimeZone } from '../../data/slices/clock.js';
import { useCountdownText, useEventPhase } from '../../hooks/eventHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import {
  formatEventSchedule,
  formatForeignOffset,
  formatTrackDetails,
  joinDetails,
} from '../../i18n/formatters.js';
import { openLink } from '../../services/links.js';
import { EntryRows } from './EntryRows.jsx';

export function EventFacts({ event }) {
  const options = useFormatOptions();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const deviceTimeZone = useSelector(selectDeviceTimeZone);
  const countdownText = useCountdownText(event);
  const isLive = useEventPhase(event) === 'live';

  const { t, language } = options;
  const { track, organizer } = event;
  const schedule = formatEventSchedule(event, options);
  const offset = formatForeignOffset(event, deviceTimeZone);
  const phone = organizer.phone ?? organizer.contacts.find(person => person.phone)?.phone;
  const info = getLocalizedText(event.info, language);

  return (
    <View>
      {hasDate(event) ? (
        <InfoRow
          icon="clock-outline"
          title={schedule}
          subtitle={joinDetails([countdownText, offset && t('event.trackTime', { offset })])}
        />
      ) : (
        <InfoRow
          icon="clock-outline"
          title={t('event.noDate')}
          subtitle={t('event.was', { value: schedule })}
        />
      )}
      <InfoRow
        icon="map-marker-outline"
        title={track.name}
        subtitle={formatTrackDetails(track, options)}
        onPress={() => navigation.navigate('Track', { trackId: track.id })}
      />
      <InfoRow
        leading={<OrganizerLogo organizer={organizer} />}
        title={organizer.name}
        subtitle={t('field.organizerId')}
        onPress={() => navigation.navigate('Organizer', { organizerId: organizer.id })}
      />
      {isLive && phone && (
        <InfoRow
          role="link"
          icon="phone"
          title={t('event.callOrganizer')}
          subtitle={formatPhone(phone)}
          trailingIcon="open-in-new"
          onPress={() => dispatch(openLink(`tel:${phone}`, formatPhone(phone)))}
        />
      )}
      <EntryRows event={event} />
      {info ? (
        <Section title={t('field.info')}>
          <LinkedText text={info} />
        </Section>
      ) : null}
    </View>
  );
}
