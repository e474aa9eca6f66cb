import { getLocalizedText, isScheduled } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { LinkRow } from '../../components/LinkRow.jsx';
import { OrganizerLogo } from '../../components/organizers/OrganizerLogo.jsx';
import { selectDeviceTimeZone, selectToday } from '../../data/slices/clock.js';
import { useCountdownText, useIsAttendable } from '../../hooks/eventHooks.js';
import {
  formatEventPrice,
  formatEventSchedule,
  formatForeignOffset,
  formatTrackDetails,
  joinDetails,
} from '../../i18n/formatters.js';

export function EventFacts({ event }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const deviceTimeZone = useSelector(selectDeviceTimeZone);
  const countdownText = useCountdownText(event);
  const isAttendable = useIsAttendable(event);

  const { track, organizer, registrationUrls } = event;
  const offset = formatForeignOffset(event, deviceTimeZone);
  const price = formatEventPrice(event, i18n);
  const registrationLabel = t(isAttendable ? 'event.register' : 'event.registrationPage');
  const info = getLocalizedText(event.info ?? {}, i18n.language);

  return (
    <View>
      <InfoRow
        icon="clock-outline"
        title={formatEventSchedule(event, today, i18n)}
        subtitle={joinDetails([
          isScheduled(event) && countdownText,
          offset && t('event.trackTime', { offset }),
        ])}
      />
      <InfoRow
        icon="map-marker-outline"
        title={track.name}
        subtitle={formatTrackDetails(track, i18n)}
        onPress={() => navigation.navigate('Track', { trackId: track.id })}
      />
      <InfoRow
        leading={<OrganizerLogo organizer={organizer} />}
        title={organizer.name}
        subtitle={t('field.organizer')}
        onPress={() => navigation.navigate('Organizer', { organizerId: organizer.id })}
      />
      {registrationUrls.map((url, index) => (
        <LinkRow
          key={url}
          icon="ticket-outline"
          title={joinDetails([registrationLabel, index === 0 && price])}
          url={url}
        />
      ))}
      {registrationUrls.length === 0 && price && (
        <InfoRow icon="ticket-outline" title={price} subtitle={t('field.price')} />
      )}
      {info ? (
        <Section title={t('field.info')}>
          <AppText selectable>{info}</AppText>
        </Section>
      ) : null}
    </View>
  );
}
