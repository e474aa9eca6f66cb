export const LANGUAGES = ['en', 'lv', 'lt', 'et'];
export const DEFAULT_LANGUAGE = 'en';
export const BALTIC_COUNTRIES = ['LV', 'LT', 'EE'];
// All three countries have the same UTC offset and DST rules.
export const BALTIC_TIME_ZONE = 'Europe/Riga';
export const DEFAULT_CURRENCY = 'EUR';

export const ROLES = ['rider', 'contributor', 'moderator'];
export const EVENT_TYPES = ['race', 'training'];
export const BIKE_CLASSES = ['1000cc', '600cc', 'pitbike'];
export const MEDIA_KINDS = ['photo', 'result', 'video', 'livestream'];
export const FILE_MEDIA_KINDS = ['photo', 'result'];
export const URL_MEDIA_KINDS = ['result', 'video', 'livestream'];
export const APPLICATION_KINDS = ['rider', 'team', 'organizer'];
export const NOTIFICATION_PREFERENCES = ['reminders', 'newEvents', 'changes', 'media'];
export const NOTIFICATION_SCOPES = ['all', 'followed'];
export const CONTACT_ROLES = ['raceDirector', 'entries', 'technical', 'timing', 'press', 'other'];
/** The statuses in which the author can still replace or withdraw a submission. */
export const OPEN_STATUSES = ['draft', 'pending', 'rejected'];

export const MAX_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_REASON_LENGTH = 500;
export const MAX_NOTE_LENGTH = 200;
export const MAX_CHAMPIONSHIP_COUNT = 10;
export const MAX_CONTACT_COUNT = 5;
export const MAX_ADDITIONAL_DATE_COUNT = 51;
export const MAX_URL_LENGTH = 2000;
export const MAX_LINK_COUNT = 10;
export const MAX_PAGE_SIZE = 500;
export const MAX_EVENT_DAYS = 7;
export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 60_000_000;
export const MIN_LAP_TIME_MS = 30_000;
export const MAX_LAP_TIME_MS = 600_000;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const MIN_SEASON = 2000;
export const MAX_SEASON = 2100;
