import { DEFAULT_LANGUAGE, LANGUAGES } from '@amberlap/shared';

/** Returns the language of an HTML page, from the Accept-Language header. */
export function negotiateLanguage(request, response) {
  response.vary('Accept-Language');
  return request.acceptsLanguages(...LANGUAGES) || DEFAULT_LANGUAGE;
}
