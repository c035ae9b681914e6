import { PRIVACY_SECTIONS } from '@tidecall/core/legal/privacy-sections';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import escapeHtml from 'escape-html';
import type { ApiError } from '../http/api-error';
import { renderPage, renderParagraphs, type PageContext } from './layout';
import { WORDING } from './wording';

export function renderPrivacyPage(context: PageContext): string {
  const { privacy } = WORDING[context.language];
  const sections = PRIVACY_SECTIONS.map((section) => privacy[section]).map(
    ({ title, text }) => `<section><h2>${title}</h2>${renderParagraphs(text)}</section>`,
  );
  return renderPage(context, {
    path: 'privacy',
    title: privacy.title,
    contentHtml: sections.join(''),
  });
}

function describeError({ language }: PageContext, { code, details }: ApiError): string {
  const { credentials, enterCredentials } = WORDING[language];
  if (code === 'validation_failed') return enterCredentials;
  if (!details.retryAfterSeconds) return credentials.wrong;
  const minutes = Math.ceil((details.retryAfterSeconds * SECOND_MS) / MINUTE_MS);
  return credentials.wait[minutes === 1 ? 'one' : 'many'].replace('{{number}}', String(minutes));
}

/** `failure` is the refused attempt that this form follows. Its login is filled in again. */
export function renderDeletionForm(
  context: PageContext,
  failure?: { error: ApiError; login: string },
): string {
  const { credentials, deleteAccount, forgotPassword } = WORDING[context.language];
  const contentHtml = `
${failure ? `<p role="alert">${describeError(context, failure.error)}</p>` : ''}
<section>${renderParagraphs(deleteAccount.erased, deleteAccount.kept, deleteAccount.reviewer)}</section>
<form method="post" action="delete-account?lang=${context.language}">
<div class="field">
<label for="login">${credentials.login}</label>
<input id="login" name="login" value="${escapeHtml(failure?.login ?? '')}" required aria-describedby="hint"
  autocomplete="username" inputmode="email" autocapitalize="none" spellcheck="false">
<small id="hint">${credentials.loginHint}</small>
</div>
<div class="field">
<label for="password">${credentials.password}</label>
<input id="password" name="password" type="password" required autocomplete="current-password">
<small>${forgotPassword}</small>
</div>
<strong>${deleteAccount.irreversible}</strong>
<button type="submit">${deleteAccount.confirm}</button>
</form>`;
  return renderPage(context, { path: 'delete-account', title: deleteAccount.label, contentHtml });
}

export function renderDeletionResult(context: PageContext): string {
  const { deleteAccount, phoneCopies } = WORDING[context.language];
  return renderPage(context, {
    path: 'delete-account',
    title: deleteAccount.deleted,
    contentHtml: `<section>${renderParagraphs(phoneCopies)}</section>`,
  });
}
