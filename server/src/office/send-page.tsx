import type { FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { getFormats } from '../i18n/formats';
import { languages, type Language } from '../i18n/languages';
import { consumeFlash, setFlash } from './flash';
import { PageStateContext, type FlashNotice, type PageState, type Tone } from './page-state';
import { getSessionHash, type Admin } from './session';

export const LANGUAGE_COOKIE = 'office_language';
const NOTICE_COOKIE = 'office_notice';

/** The language chosen in the office, or else the browser's first preference. */
export function getLanguage(request: FastifyRequest): Language {
  const preference = request.cookies[LANGUAGE_COOKIE] ?? request.headers['accept-language'] ?? '';
  return languages.find((language) => preference.startsWith(language)) ?? 'en';
}

/** `useTexts` for route handlers. */
export const getTexts = <Texts,>(request: FastifyRequest, texts: Record<Language, Texts>): Texts =>
  texts[getLanguage(request)];

export function sendPage(reply: FastifyReply, page: VNode, statusCode = 200): FastifyReply {
  const { request } = reply;
  const admin = request.getDecorator<Admin | null>('admin');
  const language = getLanguage(request);
  const state: PageState = {
    // Only the path and the query are read.
    url: new URL(request.url, 'http://localhost'),
    language,
    formats: getFormats(language, admin?.company ?? { currency: 'EUR', timeZone: 'UTC' }),
    csrfToken: reply.generateCsrf({ userInfo: getSessionHash(request) }),
    notice: consumeFlash<FlashNotice>(reply, NOTICE_COOKIE),
    admin,
  };
  const html = renderToString(<PageStateContext.Provider value={state}>{page}</PageStateContext.Provider>);
  return reply.code(statusCode).type('text/html; charset=utf-8').send(`<!doctype html>${html}`);
}

/** Ends a POST. The next page shows `text` once. */
export function redirectWithNotice(reply: FastifyReply, path: string, text: string, tone: Tone = 'good'): FastifyReply {
  const notice: FlashNotice = { tone, text };
  return setFlash(reply, NOTICE_COOKIE, notice).redirect(path, 303);
}
