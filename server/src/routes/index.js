import { registerAccountRoutes } from './account.js';
import { registerAppLinkRoutes } from './appLinks.js';
import { registerAttendanceRoutes } from './attendance.js';
import { registerAuthRoutes } from './auth.js';
import { registerChampionshipRoutes } from './championships.js';
import { registerEventRoutes } from './events.js';
import { registerHealthRoutes } from './health.js';
import { registerLapTimeRoutes } from './lapTimes.js';
import { registerMediaRoutes } from './media.js';
import { registerOrganizerRoutes } from './organizers.js';
import { registerPushRoutes } from './push.js';
import { registerReviewRoutes } from './review.js';
import { registerShareRoutes } from './share.js';
import { registerStatisticsRoutes } from './statistics.js';
import { registerSubmissionRoutes } from './submissions.js';
import { registerTrackRoutes } from './tracks.js';

export function registerRoutes(app, dependencies) {
  registerEventRoutes(app, dependencies);
  registerAttendanceRoutes(app, dependencies);
  registerOrganizerRoutes(app, dependencies);
  registerTrackRoutes(app, dependencies);
  registerChampionshipRoutes(app, dependencies);
  registerStatisticsRoutes(app, dependencies);
  registerLapTimeRoutes(app, dependencies);
  registerMediaRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerPushRoutes(app, dependencies);
  registerSubmissionRoutes(app, dependencies);
  registerReviewRoutes(app, dependencies);
  registerShareRoutes(app, dependencies);
  registerAppLinkRoutes(app, dependencies);
  registerHealthRoutes(app, dependencies);
}
