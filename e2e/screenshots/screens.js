/**
 * Lists how to reach each screen: `{ login, link, pageUrl, isOffline, steps }`. A step is `[role, name]` to click, or
 * `[role, name, text]` to type. `t` translates; `links` has deep links to demo records.
 */
export function listScreens(t, links) {
  const tab = key => ['tab', new RegExp(`^${t(key)}`)];
  const row = text => ['button', new RegExp(`^${text}`)];
  const button = key => row(t(key));

  const settings = [tab('tab.Settings')];
  const myEvents = [tab('tab.MyEvents')];
  const signIn = [...settings, button('signIn.action')];
  const hub = [...settings, button('hub.title')];
  const queue = [...settings, button('review.queueTitle')];
  const track = [button('figure.tracks'), row('Nemuno žiedas')];

  return {
    home: { login: 'rider' },
    'calendar-offline': {
      steps: [tab('tab.Calendar'), button('calendar.nextMonth')],
      isOffline: true,
    },
    calendar: { login: 'rider', steps: [tab('tab.Calendar')] },
    event: { login: 'rider', link: links.upcomingEvent },
    'event-past': { login: 'rider', link: links.pastEvent },
    'event-cancelled': { login: 'organizer', link: links.cancelledEvent },
    'event-not-found': { link: 'amberlap://events/unknown' },
    'image-viewer': {
      login: 'moderator',
      link: links.pastEvent,
      steps: [row(`${t('mediaKind.photo')} 2`)],
    },
    'my-events': { login: 'rider', steps: myEvents },
    'my-events-past': { login: 'rider', steps: [...myEvents, tab('myEvents.past')] },
    'my-events-empty': { login: 'organizer', steps: myEvents },
    'my-events-guest': { steps: myEvents },
    'sign-in': { steps: signIn },
    'sign-in-code': {
      steps: [
        ...signIn,
        ['textbox', t('contact.email'), 'new@example.test'],
        button('signIn.sendCode'),
        ['textbox', t('signIn.code'), '012'],
      ],
    },
    organizers: { steps: [button('organizers.title')] },
    organizer: { login: 'rider', link: links.organizer },
    'organizer-calendar': { link: links.organizer, steps: [tab('organizerTab.calendar')] },
    'organizer-contacts': { link: links.organizer, steps: [tab('organizerTab.contacts')] },
    'organizer-name-only': { link: links.emptyOrganizer },
    'organizer-subscribe': { link: links.organizer, steps: [button('organizer.subscribe')] },
    'organizer-editor': {
      login: 'organizer',
      link: links.organizer,
      steps: [button('common.edit')],
    },
    'organizer-preview': {
      login: 'organizer',
      link: links.organizer,
      steps: [button('common.edit'), button('organizerEditor.preview')],
    },
    'share-page-event': { pageUrl: links.upcomingEvent },
    'share-page-organizer': { pageUrl: links.organizer },
    tracks: { steps: [button('figure.tracks')] },
    track: { login: 'rider', steps: track },
    'lap-time-editor': { login: 'rider', steps: [...track, button('lapTime.edit')] },
    statistics: { login: 'rider', steps: [tab('tab.Statistics')] },
    settings: { login: 'rider', steps: settings },
    'settings-guest': { steps: settings },
    'delete-account': { login: 'rider', steps: [...settings, button('account.delete')] },
    profile: { login: 'rider', steps: [...settings, row('Rider 27')] },
    about: { steps: [...settings, button('about.title')] },
    application: {
      login: 'rider',
      steps: [...settings, button('application.title'), ['radio', t('applicationKind.organizer')]],
    },
    'contributor-hub': { login: 'organizer', steps: hub },
    'event-editor': {
      login: 'organizer',
      link: links.upcomingEvent,
      steps: [button('eventEditor.editTitle')],
    },
    'event-editor-errors': {
      login: 'organizer',
      steps: [...hub, button('eventEditor.newTitle'), button('submission.submit')],
    },
    'event-editor-track': {
      login: 'organizer',
      steps: [...hub, button('eventEditor.newTitle'), button('field.track')],
    },
    'cancel-event': {
      login: 'organizer',
      link: links.upcomingEvent,
      steps: [button('cancellation.title')],
    },
    'media-upload': {
      login: 'organizer',
      steps: [...hub, button('hub.addMedia'), ['radio', t('mediaKind.result')]],
    },
    'review-queue': { login: 'moderator', steps: queue },
    'review-organizer': { login: 'moderator', steps: [...queue, row('Daugava')] },
    'review-event': {
      login: 'moderator',
      steps: [...queue, row(`.*${t('submissionKind.eventEdit')}`)],
    },
    'track-editor': { login: 'moderator', steps: [...track, button('track.edit')] },
    'championship-editor': {
      login: 'moderator',
      steps: [...queue, button('review.addChampionship')],
    },
  };
}
