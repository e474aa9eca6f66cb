import { languageQuerySchema } from '@amberlap/shared';
import { negotiateLanguage } from '../middleware/negotiateLanguage.js';
import { renderSitePage, SITE_PAGES } from '../templates/sitePages.js';

export function registerSiteRoutes(app, { config }) {
  for (const [name, { path }] of Object.entries(SITE_PAGES)) {
    app.get(path, (request, response) => {
      // The app passes its own language, which the phone's browser may not have.
      const { language = negotiateLanguage(request, response) } = languageQuerySchema
        .catch({})
        .parse(request.query);
      response.send(renderSitePage(name, language, config));
    });
  }

  app.get('/operator', (request, response) => {
    response.json({ name: config.operatorName, supportEmail: config.supportEmail });
  });
}
