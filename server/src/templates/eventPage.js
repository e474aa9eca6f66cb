import {
  formatDate,
  formatEventPrice,
  formatTrackLocation,
  getEventShareUrl,
  getEventState,
  getLinkLabel,
  getLocalDate,
  getLocalizedText,
  getOrganizerShareUrl,
  isEntryClosed,
  isPastEvent,
} from '@amberlap/shared';
import { formatDatesAndTrack, formatSchedule, formatTitle } from './eventText.js';
import { getTranslator } from './getTranslator.js';
import { buildStoreSection, getOrganizerImages, renderPage } from './page.js';

const MEDIA_SECTION_KINDS = ['livestream', 'result', 'video', 'photo'];

function listNotices(event, language) {
  const t = getTranslator(language);
  const { name, isScheduled } = getEventState(event);
  const notices = [];
  if (!isScheduled) {
    const text = t('event.reason', { reason: event.cancellationReason });
    notices.push({ tone: name, heading: t(`stateNotice.${name}`), text });
  }
  if (isPastEvent(event)) {
    if (isScheduled) notices.push({ heading: t('stateNotice.finished') });
  } else if (event.changeNote) {
    const date = formatDate(
      getLocalDate(event.changeNoteAt, event.track.timeZone),
      'short',
      language,
    );
    notices.push({ tone: 'note', heading: `${t('event.note')} · ${date}`, text: event.changeNote });
  }
  return notices;
}

function listFacts(event, language, publicUrl) {
  const t = getTranslator(language);
  const { organizer, championships, classes, registrationUrls, registrationDeadline } = event;
  const today = getLocalDate(Date.now(), event.track.timeZone);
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
    { caption: t('share.price'), text: formatEventPrice(event, { t, language }) },
    {
      caption: t(isEntryClosed(event, today) ? 'share.entriesClosed' : 'share.entriesClose'),
      text: registrationDeadline && formatDate(registrationDeadline, 'mediumYear', language),
    },
    ...registrationUrls.map(url => ({
      caption: t('share.registration'),
      text: getLinkLabel(url, registrationUrls),
      url,
    })),
  ];
  return facts.filter(fact => fact.text);
}

function buildMediaSection(media, heading) {
  const links = media.filter(item => item.url);
  const urls = links.map(link => link.url);
  return {
    heading,
    rows: links.map(({ url, caption }) => {
      const label = getLinkLabel(url, urls);
      return { url, text: caption ?? label, caption: caption && label };
    }),
    images: media
      .filter(item => item.path)
      .map(item => ({ ...item, text: item.caption ?? heading })),
  };
}

export function renderEventPage(event, language, config) {
  const t = getTranslator(language);
  const { publicUrl } = config;
  const page = {
    label: t(`eventType.${event.type}`),
    title: formatTitle(event, language),
    summary: formatDatesAndTrack(event, language),
    pageUrl: getEventShareUrl(publicUrl, event.id),
    ...getOrganizerImages(event.organizer, publicUrl),
    notices: listNotices(event, language),
    sections: [
      { paragraph: getLocalizedText(event.info, language) },
      { heading: t('share.details'), rows: listFacts(event, language, publicUrl) },
      ...MEDIA_SECTION_KINDS.map(kind =>
        buildMediaSection(
          event.media.filter(item => item.kind === kind),
          t(`mediaSection.${kind}`),
        ),
      ),
      buildStoreSection(config, t),
    ],
  };
  return renderPage(page, language);
}
