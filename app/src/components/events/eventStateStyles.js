/** How each state of an event that does not take place is shown. */
export const EVENT_STATE_STYLES = {
  cancelled: { tone: 'error', icon: 'calendar-remove-outline', isStruckThrough: true },
  postponed: { tone: 'warning', icon: 'calendar-clock', isStruckThrough: false },
};
