import { readFileSync } from 'node:fs';
import {
  APP_URL_PREFIX,
  formatPrice,
  formatTrackLocation,
  getDisplayHost,
  getEventShareUrl,
  getLocalizedText,
  getOrganizerShareUrl,
  isPublished,
  listContacts,
} from '@amberlap/shared';
import escapeHtml from 'escape-html';
import Mustache from 'mustache';
import { formatDatesAndTrack, formatSchedule, formatTitle } from './eventText.js';
import { getTranslator } from './getTranslator.js';

const TEMPLATE = readFileSync(new URL('sharePage.mustache', import.meta.url), 'utf8');

function renderPage({ sections = [], ...page }, language) {
  const appPath = page.pageUrl ? new URL(page.pageUrl).pathname.slice(1) : '';
  const view = {
    ...page,
    language,
    sections: sections.filter(section => section.rows.length > 0),
    appUrl: APP_URL_PREFIX + appPath,
    openLabel: getTranslator(language)('share.open'),
  };
  // Mustache's own function also escapes "/", which some link-preview crawlers do not decode.
  return Mustache.render(TEMPLATE, view, {}, { escape: escapeHtml });
}

const getLogoUrl = ({ logoPath }, publicUrl) => logoPath && publicUrl + logoPath;

function listEventFacts(event, language, publicUrl) {
  const t = getTranslator(language);
  const { organizer, championships, classes, priceAmount, priceCurrency } = event;
  const price = priceAmount && formatPrice(priceAmount, priceCurrency, language);
  const facts = [
    { caption: t('event.time'), text: formatSchedule(event, language) },
    { caption: t('event.track'), text: formatTrackLocation(event.track) },
    {
      caption: t('share.organizer'),
      text: organizer.name,
      url: getOrganizerShareUrl(publicUrl, organizer.id),
    },
    { caption: t('share.championships'), text: championships.map(({ name }) => name).join(', ') },
    { caption: t('share.classes'), text: classes.map(name => t(`bikeClass.${name}`)).join(', ') },
    { caption: t('share.price'), text: priceAmount === 0 ? t('share.free') : price },
    ...event.registrationUrls.map(url => ({
      caption: t('share.registration'),
      text: getDisplayHost(url),
      url,
    })),
  ];
  return facts.filter(fact => fact.text);
}

export function renderEventPage(event, language, publicUrl) {
  const t = getTranslator(language);
  const page = {
    label: t(`eventType.${event.type}`),
    title: formatTitle(event, language),
    summary: formatDatesAndTrack(event, language),
    pageUrl: getEventShareUrl(publicUrl, event.id),
    logoUrl: getLogoUrl(event.organizer, publicUrl),
    alert: event.cancellationReason && t('event.reason', { reason: event.cancellationReason }),
    description: getLocalizedText(event.info, language),
    sections: [{ heading: t('share.details'), rows: listEventFacts(event, language, publicUrl) }],
  };
  return renderPage(page, language);
}

export function renderOrganizerPage({ organizer, events }, language, publicUrl) {
  const t = getTranslator(language);
  const nextEvent = events.find(isPublished);
  const contactRows = listContacts(organizer).map(({ kind, networkName, text, url }) => ({
    caption: networkName ?? t(`contact.${kind}`),
    text,
    url,
  }));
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
    logoUrl: getLogoUrl(organizer, publicUrl),
    description: getLocalizedText(organizer.description, language),
    sections: [
      { heading: t('share.contacts'), rows: contactRows },
      { heading: t('share.upcoming'), rows: eventRows },
    ],
  };
  return renderPage(page, language);
}

export function renderNotFoundPage(language) {
  const t = getTranslator(language);
  return renderPage({ title: t('share.notFound'), summary: t('share.notFoundHint') }, language);
}
