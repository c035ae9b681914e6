import { uuidString } from '@tidecall/core/base-schemas';
import { LANGUAGES, type Language } from '@tidecall/core/language';
import * as v from 'valibot';
import { PHRASES } from '../alerts/phrases';
import { formatAppLink } from '../alerts/wording';
import { defineOperation } from '../http/operation';

const STYLE = `
  :root { color-scheme: light dark; --page: #fbfdff; --text: #161c22; --accent: #124f88 }
  @media (prefers-color-scheme: dark) { :root { --page: #09131d; --text: #f2f7fc; --accent: #7dd3fc } }
  body { max-width: 24rem; margin: 0 auto; padding: 20vh 1.5rem 1.5rem; text-align: center;
    font: 1.0625rem/1.5 system-ui, sans-serif; background: var(--page); color: var(--text) }
  a { display: block; padding: 1rem; border-radius: 1rem; font-weight: 600; text-decoration: none;
    background: var(--accent); color: var(--page) }`;

/** Tries the app at once. The button is for browsers that open an app only on a tap. */
function renderPage(reportId: string, language: Language): string {
  const { app, open, openHint } = PHRASES[language];
  const link = formatAppLink(reportId);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url=${link}">
<title>${app}</title>
<style>${STYLE}</style>
<main><h1>${app}</h1><a href="${link}">${open}</a><p>${openHint}</p></main>
</html>`;
}

export const OPEN_APP_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/open/{id}',
    summary: 'A page that opens a report in the app. It reveals nothing of the report',
    access: 'anyone',
    params: v.object({ id: uuidString }),
    query: v.object({ lang: v.optional(v.picklist(LANGUAGES), 'en') }),
    responses: { 200: 'text/html' },
    handle({ params, query, response }) {
      response
        .set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
        .type('html')
        .send(renderPage(params.id, query.lang));
    },
  }),
];
