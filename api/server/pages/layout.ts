import type { Operator } from '@tidecall/core/content/schemas';
import { inLanguage, LANGUAGES, type Language } from '@tidecall/core/language';
import { formatPhone } from '@tidecall/core/phone';
import escapeHtml from 'escape-html';
import { PHRASES } from '../alerts/phrases';
import { STYLE } from './style';
import { WORDING } from './wording';

// Every URL is relative, so that the pages also work under a proxy's path prefix.

export interface PageContext {
  language: Language;
  operator: Operator | null;
  /** The server's root, relative to the requested path. */
  baseUrl: string;
}

interface Page {
  path: 'privacy' | 'delete-account';
  title: string;
  contentHtml: string;
}

export function renderParagraphs(...texts: string[]): string {
  const paragraphs = texts.flatMap((text) => text.split('\n\n'));
  return paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
}

const renderLink = (url: string, text: string) =>
  `<a href="${escapeHtml(url)}">${escapeHtml(text)}</a>`;

function renderOperator({ language, operator }: PageContext): string {
  if (!operator) return '';
  const { name, email, phone } = operator;
  return `<section>
<h2>${WORDING[language].privacy.operator}</h2>
${renderParagraphs(inLanguage(name, language))}
${email ? renderLink(`mailto:${email}`, email) : ''}
${phone ? renderLink(`tel:${phone}`, formatPhone(phone)) : ''}
</section>`;
}

function renderLanguageLinks(path: string, currentLanguage: Language): string {
  return LANGUAGES.map((language) => {
    const current = language === currentLanguage ? ' aria-current="page"' : '';
    return `<a href="${path}?lang=${language}" lang="${language}"${current}>${WORDING[language].languageName}</a>`;
  }).join('');
}

export function renderPage(context: PageContext, { path, title, contentHtml }: Page): string {
  const { language } = context;
  const { deleteAccount, privacy } = WORDING[language];
  const appName = PHRASES[language].app;
  const otherPageLink =
    path === 'privacy'
      ? renderLink(`delete-account?lang=${language}`, deleteAccount.label)
      : renderLink(`privacy?lang=${language}`, privacy.title);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<base href="${context.baseUrl}">
<title>${title} · ${appName}</title>
<link rel="icon" href="assets/mark.png">
<style>${STYLE}</style>
<header>
<div class="brand"><img src="assets/mark.png" alt="" width="40" height="40">${appName}</div>
<nav>${renderLanguageLinks(path, language)}</nav>
</header>
<main><h1>${title}</h1>${contentHtml}${renderOperator(context)}</main>
<footer>${otherPageLink}</footer>
</html>`;
}
