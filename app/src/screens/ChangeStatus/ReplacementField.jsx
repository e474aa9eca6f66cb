import { getYear, isScheduled } from '@amberlap/shared';
import { useSelector } from 'react-redux';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { selectEvents, selectUpcomingEvents } from '../../data/slices/catalog.js';
import { useEventPhase } from '../../hooks/eventHooks.js';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { formatEventName } from '../../i18n/formatters.js';

/** Offers the events that `event` could duplicate: those of its organizer, or at its track. */
export function ReplacementField({ event }) {
  const options = useFormatOptions();
  const isPast = useEventPhase(event) === 'past';
  const events = useSelector(isPast ? selectEvents : selectUpcomingEvents);

  const { t, today } = options;
  const firstSeason = Math.min(getYear(event.firstDate), getYear(today));
  const eventOptions = events
    .filter(other => other.organizerId === event.organizerId || other.trackId === event.trackId)
    .filter(
      other =>
        other.id !== event.id && isScheduled(other) && getYear(other.lastDate) >= firstSeason,
    )
    .map(other => ({ value: other.id, label: formatEventName(other, options) }));

  return (
    <SelectField
      name="replacementId"
      label={t('field.replacementId')}
      hint={t('changeStatus.replacementHint')}
      options={[{ value: '', label: t('changeStatus.noReplacement') }, ...eventOptions]}
    />
  );
}
