import { formatTrackLocation, getEventShareUrl, getLocalizedText } from '@amberlap/shared';
import { formatSchedule, formatTitle } from './eventText.js';
import { getTranslator } from './getTranslator.js';

export function renderSignInEmail(code, language) {
  const t = getTranslator(language);
  return { subject: t('signInEmail.subject', { code }), text: t('signInEmail.text', { code }) };
}

function describeCancellation({ event }, language) {
  const t = getTranslator(language);
  return {
    subject: formatTitle(event, language),
    paragraphs: [
      t('changeEmail.cancelled', { title: getLocalizedText(event.title, language) }),
      `${formatSchedule(event, language)}\n${formatTrackLocation(event.track)}`,
      t('event.reason', { reason: event.cancellationReason }),
    ],
  };
}

function describeMove({ previousEvent, event }, language) {
  const t = getTranslator(language);
  const title = getLocalizedText(event.title, language);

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
    subject: t('event.changedTitle', { title }),
    paragraphs: [
      t('changeEmail.changed', { title }),
      describeField(t('event.time'), version => formatSchedule(version, language)),
      describeField(t('event.track'), version => formatTrackLocation(version.track)),
    ],
  };
}

/** Renders `{ subject, text }` for a change `{ previousEvent, event }`. */
export function renderEventChangeEmail(change, language, publicUrl) {
  const describeChange = change.event.status === 'cancelled' ? describeCancellation : describeMove;
  const { subject, paragraphs } = describeChange(change, language);
  const shareUrl = getEventShareUrl(publicUrl, change.event.id);
  const footer = getTranslator(language)('changeEmail.footer');
  return { subject, text: [...paragraphs, shareUrl, footer].join('\n\n') };
}
