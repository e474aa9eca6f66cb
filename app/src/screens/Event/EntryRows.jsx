import { formatEventPrice, isEntryClosed } from '@amberlap/shared';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.jsx';
import { RegisteredCheckbox } from '../../components/events/RegisteredCheckbox.jsx';
import { InfoRow } from '../../components/InfoRow.jsx';
import { LinkRow } from '../../components/LinkRow.jsx';
import { selectIsAttending } from '../../data/slices/attendance.js';
import { useDeadlineText, useIsAttendable, useTrackToday } from '../../hooks/eventHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { joinDetails } from '../../i18n/formatters.js';
import { requiresEntry } from '../../rules/entries.js';
import { sizes, spacing } from '../../theme/index.js';

/** The price, the registration links, the deadline and the rider's registered mark. */
export function EntryRows({ event }) {
  const options = useFormatOptions();
  const today = useTrackToday(event);
  const isAttendable = useIsAttendable(event);
  const deadlineText = useDeadlineText(event);
  const isAttending = useSelector(state => selectIsAttending(state, event.id));

  const { t } = options;
  const { registrationUrls } = event;
  const price = formatEventPrice(event, options);
  const canRegister = isAttendable && !isEntryClosed(event, today);
  const deadlineLine = deadlineText && (
    <AppText variant="control" color="warning">
      {deadlineText}
    </AppText>
  );

  return (
    <>
      {registrationUrls.map((url, index) => (
        <LinkRow
          key={url}
          icon="ticket-outline"
          title={joinDetails([
            t(canRegister ? 'event.register' : 'event.registrationPage'),
            index === 0 && price,
          ])}
          url={url}
          allUrls={registrationUrls}
        >
          {index === 0 && deadlineLine}
        </LinkRow>
      ))}
      {registrationUrls.length === 0 && price && (
        <InfoRow icon="ticket-outline" title={price} subtitle={t('field.priceAmount')}>
          {deadlineLine}
        </InfoRow>
      )}
      {registrationUrls.length === 0 && !price && deadlineText && (
        <InfoRow icon="ticket-outline" title={deadlineText} />
      )}
      {isAttending && isAttendable && requiresEntry(event) && (
        <View style={styles.mark}>
          <RegisteredCheckbox event={event} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ mark: { paddingLeft: sizes.control + spacing.md } });
