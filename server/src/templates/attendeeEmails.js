import {
  formatInstantRange,
  formatTrackLocation,
  getEventShareUrl,
  getEventState,
  getLocalizedText,
  isScheduled,
} from '@amberlap/shared';
import { formatTitle } from './eventText.js';
import { getTranslator } from './getTranslator.js';

const formatTimes = (event, language) =>
  formatInstantRange(event, { timeZone: event.track.timeZone, language });

const joinParagraphs = (paragraphs, t) =>
  [...paragraphs, t('changeEmail.footer')].filter(Boolean).join('\n\n');

/** Lists the paragraphs about an event that does not take place. */
function describeUnscheduledEvent(event, introductionKey, language) {
  const t = getTranslator(language);
  const reason = event.cancellationReason;
  return [
    t(introductionKey, { title: getLocalizedText(event.title, language) }),
    `${t('changeEmail.was', { value: formatTimes(event, language) })}\n${formatTrackLocation(event.track)}`,
    reason && t('event.reason', { reason }),
  ];
}

const describeCancellation = ({ event }, language) => ({
  subject: formatTitle(event, language),
  paragraphs: describeUnscheduledEvent(event, `changeEmail.${getEventState(event).name}`, language),
});

function describeSchedule({ previousEvent, event }, language) {
  const t = getTranslator(language);
  const title = getLocalizedText(event.title, language);
  const changeName = isScheduled(previousEvent) ? 'changed' : 'reinstated';

  function describeField(label, formatValue) {
    const [previousValue, value] = [previousEvent, event].map(formatValue);
    if (previousValue === value) return `${label}\n${value}`;
    return [
      label,
      t('changeEmail.now', { value }),
      t('changeEmail.was', { value: previousValue }),
    ].join('\n');
  }

  return {
    subject: t(`eventTitle.${changeName}`, { title }),
    paragraphs: [
      t(`changeEmail.${changeName}`, { title }),
      describeField(t('event.time'), version => formatTimes(version, language)),
      describeField(t('event.track'), version => formatTrackLocation(version.track)),
    ],
  };
}

/** Renders `{ subject, text }` for a change `{ previousEvent, event, note }`. */
export function renderEventChangeEmail(change, { language, publicUrl }) {
  const t = getTranslator(language);
  const describeChange = isScheduled(change.event) ? describeSchedule : describeCancellation;
  const { subject, paragraphs } = describeChange(change, language);
  const [introduction, ...details] = paragraphs;
  const note = change.note && `${t('event.note')}\n${change.note}`;
  const shareUrl = getEventShareUrl(publicUrl, change.event.id);
  return { subject, text: joinParagraphs([introduction, note, ...details, shareUrl], t) };
}

/** Renders the email about `event`, which was removed before its last change could be reported. */
export function renderEventRemovalEmail(event, { language }) {
  const t = getTranslator(language);
  const title = getLocalizedText(event.title, language);
  return {
    subject: t(isScheduled(event) ? 'eventTitle.removed' : 'eventTitle.cancelled', { title }),
    text: joinParagraphs(describeUnscheduledEvent(event, 'changeEmail.removed', language), t),
  };
}
