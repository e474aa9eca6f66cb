import { formatInstant, getLocalizedText } from '@amberlap/shared';
import { createStructuredSelector } from 'reselect';
import {
  selectAttendance,
  selectAttendedEvents,
  selectIsAttendanceKnown,
} from '../data/slices/attendance.js';
import { selectIsCatalogComplete } from '../data/slices/catalog.js';
import { selectDeviceTimeZone, selectNow } from '../data/slices/clock.js';
import { selectNotificationPermission } from '../data/slices/notifications.js';
import { selectPreference } from '../data/slices/session.js';
import { selectLanguage } from '../data/slices/settings.js';
import { joinDetails } from '../i18n/formatters.js';
import { computeReminders } from './computeReminders.js';

// Android can deliver an inexact alarm hours late, so a due reminder is not cancelled at once.
const DELIVERY_GRACE_MS = 6 * 60 * 60 * 1000;
const NO_EVENTS = [];

export const selectAreRemindersEnabled = state =>
  selectNotificationPermission(state) === 'granted' && selectPreference(state, 'reminders');

/** Selects the events that need reminders, or undefined while they are unknown. */
function selectRemindedEvents(state) {
  if (selectNotificationPermission(state) === null) return undefined;
  if (!selectAreRemindersEnabled(state)) return NO_EVENTS;

  const events = selectAttendedEvents(state);
  const hasEveryEvent =
    selectIsCatalogComplete(state) || events.length === Object.keys(selectAttendance(state)).length;
  return selectIsAttendanceKnown(state) && hasEveryEvent ? events : undefined;
}

/** Everything that reminders depend on. A new value requires a reconciliation. */
export const selectReminderInputs = createStructuredSelector({
  events: selectRemindedEvents,
  marks: selectAttendance,
  language: selectLanguage,
  timeZone: selectDeviceTimeZone,
  now: selectNow,
});

function getTitleKey({ daysBefore, isDeadline }) {
  if (isDeadline) return 'reminder.deadline';
  return daysBefore === 1 ? 'reminder.tomorrow' : 'reminder.nextWeek';
}

function buildNotification(reminder, t, language) {
  const { id, event, timestamp } = reminder;
  const title = getLocalizedText(event.title, language);
  const { name, timeZone } = event.track;
  return {
    id,
    timestamp,
    eventId: event.id,
    title: t(getTitleKey(reminder), { title }),
    body: joinDetails([formatInstant(event.start, { timeZone, language, style: 'medium' }), name]),
  };
}

/** Returns a function that makes the device's triggers match selectReminderInputs. */
export function createReminderReconciler({ platform: { notifications }, i18n }) {
  // Empty at launch, so every trigger is recreated: some Android devices lose them at a reboot.
  const scheduledSignatures = new Map();

  return async function reconcileReminders({ events, marks, language, timeZone }) {
    if (events === undefined) return;

    const reminders = computeReminders(events, {
      now: Date.now() - DELIVERY_GRACE_MS,
      timeZone,
      marks,
    });
    const scheduledIds = await notifications.listScheduledIds();
    const obsoleteIds = scheduledIds.filter(id => !reminders.some(reminder => reminder.id === id));
    if (obsoleteIds.length > 0) await notifications.cancelScheduled(obsoleteIds);

    for (const reminder of reminders) {
      const notification = buildNotification(reminder, i18n.getFixedT(language), language);
      const signature = JSON.stringify(notification);
      const isCurrent =
        scheduledIds.includes(reminder.id) && scheduledSignatures.get(reminder.id) === signature;
      if (isCurrent || reminder.timestamp <= Date.now()) continue;
      await notifications.scheduleNotification(notification);
      scheduledSignatures.set(reminder.id, signature);
    }
  };
}
