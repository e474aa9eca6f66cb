import { readFileSync } from 'node:fs';
import { APP_URL_PREFIX, getOrganizerShareUrl, splitTextLinks } from '@amberlap/shared';
import escapeHtml from 'escape-html';
import Mustache from 'mustache';
import { getTranslator } from './getTranslator.js';

const TEMPLATE = readFileSync(new URL('page.mustache', import.meta.url), 'utf8');
const PARTIALS = { link: '{{#url}}<a href="{{.}}">{{text}}</a>{{/url}}{{^url}}{{text}}{{/url}}' };
const FOOTER_PAGES = ['privacy', 'terms', 'support'];

const hasContent = ({ paragraph, rows, images }) => paragraph || rows?.length || images?.length;

/** Renders page.mustache. A section is `{ heading?, paragraph?, rows?, images? }`. */
export function renderPage({ sections = [], ...page }, language) {
  const t = getTranslator(language);
  const appPath = page.pageUrl ? new URL(page.pageUrl).pathname.slice(1) : '';
  const view = {
    ...page,
    language,
    sections: sections
      .filter(hasContent)
      .map(section => ({ ...section, segments: splitTextLinks(section.paragraph ?? '') })),
    appUrl: APP_URL_PREFIX + appPath,
    openLabel: t('share.open'),
    footerLinks: FOOTER_PAGES.map(name => ({
      text: t(`${name}.title`),
      url: `/${name}?language=${language}`,
    })),
  };
  // Mustache's own function also escapes "/", which some link-preview crawlers do not decode.
  return Mustache.render(TEMPLATE, view, PARTIALS, { escape: escapeHtml });
}

export const getOrganizerImages = ({ id, logoPath }, publicUrl) => ({
  logoPath,
  previewUrl: `${getOrganizerShareUrl(publicUrl, id)}/preview.jpg`,
});

export const buildStoreSection = ({ appStoreUrl, playStoreUrl }, t) => ({
  heading: t('share.getApp'),
  rows: [
    { text: 'App Store', caption: 'iPhone', url: appStoreUrl },
    { text: 'Google Play', caption: 'Android', url: playStoreUrl },
  ].filter(row => row.url),
});
