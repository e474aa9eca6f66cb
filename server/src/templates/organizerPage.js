import {
  getEventShareUrl,
  getFeedUrl,
  getLocalizedText,
  getOrganizerShareUrl,
  isScheduled,
  listContacts,
  listDirectContacts,
  toWebcalUrl,
} from '@amberlap/shared';
import { formatDatesAndTrack, formatTitle } from './eventText.js';
import { getTranslator } from './getTranslator.js';
import { buildStoreSection, getOrganizerImages, renderPage } from './page.js';

const listContactRows = (organizer, t) =>
  listContacts(organizer).map(({ kind, networkName, text, url }) => ({
    caption: networkName ?? t(`contact.${kind}`),
    text,
    url,
  }));

function listPersonRows(person, t) {
  const caption = [t(`contactRole.${person.role}`), person.name].filter(Boolean).join(' · ');
  return listDirectContacts(person).map(({ text, url }) => ({ caption, text, url }));
}

const listSubscriptionRows = (feedUrl, t) => [
  { text: t('share.subscribe'), caption: t('share.subscribeHint'), url: toWebcalUrl(feedUrl) },
  { text: feedUrl, caption: t('share.feedHint'), url: feedUrl },
];

export function renderOrganizerPage({ organizer, events }, language, config) {
  const t = getTranslator(language);
  const { publicUrl } = config;
  const nextEvent = events.find(isScheduled);
  const eventRows = events.map(event => ({
    caption: formatDatesAndTrack(event, language),
    text: formatTitle(event, language),
    url: getEventShareUrl(publicUrl, event.id),
  }));
  const page = {
    label: t('share.organizer'),
    title: organizer.name,
    summary: nextEvent
      ? t('share.next', { event: formatDatesAndTrack(nextEvent, language) })
      : t('share.noUpcoming'),
    pageUrl: getOrganizerShareUrl(publicUrl, organizer.id),
    ...getOrganizerImages(organizer, publicUrl),
    sections: [
      { paragraph: getLocalizedText(organizer.description, language) },
      { heading: t('share.upcoming'), rows: eventRows },
      {
        heading: t('share.calendar'),
        rows: listSubscriptionRows(getFeedUrl(publicUrl, organizer.id, language), t),
      },
      {
        heading: t('share.people'),
        rows: organizer.contacts.flatMap(person => listPersonRows(person, t)),
      },
      { heading: t('share.contacts'), rows: listContactRows(organizer, t) },
      buildStoreSection(config, t),
    ],
  };
  return renderPage(page, language);
}
