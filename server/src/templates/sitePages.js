import { getTranslator } from './getTranslator.js';
import { buildStoreSection, renderPage } from './page.js';

/** A page's translations are `title`, `summary`, and a heading and a text for each of `topics`. */
export const SITE_PAGES = {
  home: { path: '/', topics: ['riders', 'organizers'] },
  privacy: {
    path: '/privacy',
    topics: ['guests', 'stored', 'public', 'mail', 'device', 'retention', 'rights'],
  },
  terms: { path: '/terms', topics: ['service', 'content', 'conduct', 'moderation'] },
  support: { path: '/support', topics: ['contact', 'reports', 'deletion', 'deletionByEmail'] },
};

export function renderSitePage(name, language, config) {
  const t = getTranslator(language);
  const values = { operator: config.operatorName, email: config.supportEmail };
  const sections = SITE_PAGES[name].topics.map(topic => ({
    heading: t(`${name}.${topic}Heading`),
    paragraph: t(`${name}.${topic}`, values),
  }));
  const page = {
    label: 'Amberlap',
    title: t(`${name}.title`),
    summary: t(`${name}.summary`),
    sections: [
      ...sections,
      buildStoreSection(config, t),
      { heading: t('site.operatorHeading'), paragraph: t('site.operator', values) },
    ],
  };
  return renderPage(page, language);
}

export function renderErrorPage(status, language) {
  const t = getTranslator(language);
  const page =
    status >= 500
      ? { title: t('share.unavailable'), summary: t('share.unavailableHint') }
      : { title: t('share.notFound'), summary: t('share.notFoundHint') };
  return renderPage(page, language);
}
