import { getRelativeDate } from '../../dev/builders.js';

/**
 * Lists how to reach each screen: `{ login, link, pageUrl, isOffline, isLong, steps }`. A step is
 * `[role, name]` to click, or `[role, name, text]` to type. `links` has deep links to demo records.
 */
export function listScreens(t, links) {
  const buildTabLocator = key => ['tab', new RegExp(`^${t(key)}`)];
  const buildRowLocator = text => ['button', new RegExp(`^${text}`)];
  const buildButtonLocator = key => buildRowLocator(t(key));
  const buildRadioLocator = key => ['radio', new RegExp(`^${t(key)}`)];
  const buildButtonSteps = (...keys) => keys.map(buildButtonLocator);
  const buildDateSteps = (key, dayOffset) => [
    buildButtonLocator(key),
    ['textbox', 'YYYY-MM-DD', getRelativeDate(dayOffset)],
    buildButtonLocator('common.done'),
  ];

  const calendar = [buildTabLocator('tab.Calendar')];
  const myEvents = [buildTabLocator('tab.MyEvents')];
  const settings = [buildTabLocator('tab.Settings')];
  const organizerCalendar = [buildTabLocator('organizerTab.calendar')];
  const signIn = [...settings, buildButtonLocator('signIn.action')];
  const hub = [...settings, buildButtonLocator('hub.title')];
  const newEvent = [...hub, buildButtonLocator('eventEditor.newTitle')];
  const queue = [...settings, buildButtonLocator('review.queueTitle')];
  const track = [buildButtonLocator('figure.tracks'), buildRowLocator('Nemuno žiedas')];

  const guestScreens = {
    'calendar-offline': {
      steps: [...calendar, buildButtonLocator('calendar.nextMonth')],
      isOffline: true,
    },
    'event-not-found': { link: 'amberlap://events/unknown' },
    'image-offline': {
      link: links.pastEvent,
      steps: [buildRowLocator(`${t('mediaKind.photo')} 2`)],
      isOffline: true,
    },
    'my-events-guest': { steps: myEvents },
    'sign-in': { steps: signIn },
    'sign-in-code': {
      steps: [
        ...signIn,
        ['textbox', t('field.email'), 'new@example.test'],
        buildButtonLocator('signIn.sendCode'),
        ['textbox', t('signIn.code'), '012'],
      ],
    },
    'organizer-contacts': {
      link: links.organizer,
      steps: [buildTabLocator('organizerTab.contacts')],
    },
    'organizer-name-only': { link: links.emptyOrganizer },
    'organizer-subscribe': {
      link: links.organizer,
      steps: buildButtonSteps('organizer.subscribe'),
    },
    tracks: { steps: buildButtonSteps('figure.tracks') },
    'settings-guest': { steps: settings },
    about: { steps: [...settings, buildButtonLocator('about.title')] },
    'share-page-event': { pageUrl: links.upcomingEvent, isLong: true },
    'share-page-past-event': { pageUrl: links.pastEvent, isLong: true },
    'share-page-organizer': { pageUrl: links.organizer, isLong: true },
    'site-home': { pageUrl: links.site },
    'site-privacy': { pageUrl: `${links.site}/privacy` },
    'site-terms': { pageUrl: `${links.site}/terms` },
    'site-support': { pageUrl: `${links.site}/support` },
  };

  const riderScreens = {
    home: {},
    'home-search': {
      steps: [
        ['checkbox', t('filter.race')],
        buildButtonLocator('search.action'),
        ['search', t('search.events'), 'nemuno'],
      ],
    },
    calendar: { steps: calendar },
    'calendar-season': { steps: [...calendar, buildRadioLocator('calendarView.season')] },
    event: { link: links.upcomingEvent },
    'event-past': { link: links.pastEvent, isLong: true },
    'event-postponed': { link: links.postponedEvent },
    'my-events': { steps: myEvents },
    'my-events-removed': { steps: [...myEvents, ['checkbox', /: (Open track day|Atvira)/]] },
    'my-events-past': { steps: [...myEvents, buildTabLocator('myEvents.past')] },
    organizers: { steps: buildButtonSteps('organizers.title') },
    organizer: { link: links.organizer },
    'organizer-calendar': { link: links.organizer, steps: organizerCalendar },
    'organizer-season': {
      link: links.organizer,
      steps: [...organizerCalendar, buildRadioLocator('calendarView.season')],
    },
    track: { steps: track },
    'lap-time-editor': { steps: [...track, buildButtonLocator('lapTime.edit')] },
    statistics: { steps: [buildTabLocator('tab.Statistics')] },
    settings: { steps: settings },
    'delete-account': { steps: [...settings, buildButtonLocator('account.delete')] },
    profile: { steps: [...settings, buildRowLocator('Rider 27')] },
    application: {
      steps: [
        ...settings,
        buildButtonLocator('application.title'),
        ['textbox', t('field.reason'), 'I take photos'],
        ...buildButtonSteps('submission.submit', 'application.title'),
        buildRadioLocator('applicationKind.organizer'),
      ],
    },
  };

  const organizerScreens = {
    'event-cancelled': { link: links.cancelledEvent },
    'my-events-empty': { steps: myEvents },
    'organizer-member': { link: links.organizer },
    managers: { link: links.organizer, steps: buildButtonSteps('managers.title') },
    'organizer-editor': {
      link: links.organizer,
      steps: buildButtonSteps('common.edit'),
      isLong: true,
    },
    'organizer-preview': {
      link: links.organizer,
      steps: buildButtonSteps('common.edit', 'organizerEditor.preview'),
    },
    'contributor-hub': { steps: hub },
    'event-editor': {
      link: links.seriesEvent,
      steps: buildButtonSteps('eventEditor.editTitle'),
      isLong: true,
    },
    'event-editor-errors': { steps: [...newEvent, buildButtonLocator('submission.submit')] },
    'event-editor-track': { steps: [...newEvent, buildButtonLocator('field.track')] },
    'event-editor-series': {
      steps: [
        ...newEvent,
        ...buildDateSteps('field.start', 30),
        ...buildDateSteps('series.weekly', 110),
      ],
      isLong: true,
    },
    'change-status': { link: links.upcomingEvent, steps: buildButtonSteps('changeStatus.title') },
    'change-status-remove': {
      link: links.upcomingEvent,
      steps: [buildButtonLocator('changeStatus.title'), buildRadioLocator('statusChange.remove')],
    },
    'change-status-reinstate': {
      link: links.postponedEvent,
      steps: buildButtonSteps('changeStatus.title'),
    },
    'media-upload': {
      steps: [...hub, buildButtonLocator('hub.addMedia'), buildRadioLocator('mediaKind.result')],
    },
  };

  const moderatorScreens = {
    'image-viewer': {
      link: links.pastEvent,
      steps: [buildRowLocator(`${t('mediaKind.photo')} 2`)],
    },
    'settings-moderator': { steps: settings, isLong: true },
    'review-queue': { steps: queue },
    'review-organizer': { steps: [...queue, buildRowLocator('Daugava')] },
    'review-event': { steps: [...queue, buildRowLocator('(Amber Cup|Gintaro)')] },
    'review-series': { steps: [...queue, buildRowLocator('Morning')] },
    'rider-menu': { steps: [...track, buildButtonLocator('common.more')] },
    suspensions: { steps: [...queue, buildButtonLocator('suspension.listTitle')] },
    'track-editor': {
      steps: [...track, buildButtonLocator('track.edit'), ['textbox', t('field.lat'), '23.7']],
    },
    championships: { steps: [...queue, buildButtonLocator('field.championshipIds')] },
    'championship-editor': {
      steps: [...queue, buildButtonLocator('field.championshipIds'), buildRowLocator('Amber Cup')],
    },
  };

  const addLogin = (login, screens) =>
    Object.entries(screens).map(([name, screen]) => [name, { ...screen, login }]);

  return Object.fromEntries([
    ...Object.entries(guestScreens),
    ...addLogin('expired', { 'session-expired': { steps: myEvents } }),
    ...addLogin('organizer', organizerScreens),
    ...addLogin('moderator', moderatorScreens),
    ...addLogin('rider', riderScreens),
  ]);
}
