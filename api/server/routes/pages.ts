import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { credentialsSchema } from '@tidecall/core/accounts/schemas';
import { ERROR_STATUS } from '@tidecall/core/errors';
import express, { type Request, type Response } from 'express';
import * as v from 'valibot';
import { deleteAccount } from '../accounts/delete-account';
import { verifyCredentials } from '../accounts/sign-in';
import { readOperator } from '../content/editions';
import type { ServerContext } from '../context';
import { ApiError, parseInput } from '../http/api-error';
import { callerAddress } from '../http/caller-address';
import { defineOperation } from '../http/operation';
import { MAX_JSON_BYTES } from '../limits/sizes';
import type { PageContext } from '../pages/layout';
import { choosePageLanguage } from '../pages/page-language';
import { renderDeletionForm, renderDeletionResult, renderPrivacyPage } from '../pages/render-pages';
import { MARK_FILE } from '../paths';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; font-src 'self'; form-action 'self'; frame-ancestors 'none'";

const resolveFontFile = (weight: string) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/atkinson-hyperlegible-next/${weight}/AtkinsonHyperlegibleNext_${weight}.ttf`,
  );
const assetName = v.picklist(['mark.png', 'regular.ttf', 'bold.ttf']);
const ASSET_FILES: Record<v.InferOutput<typeof assetName>, string> = {
  'mark.png': MARK_FILE,
  'regular.ttf': resolveFontFile('400Regular'),
  'bold.ttf': resolveFontFile('700Bold'),
};

const pageQuery = v.object({
  lang: v.pipe(
    v.optional(v.string()),
    v.description('`en`, `zh-Hant` or `zh-Hans`. By default, `Accept-Language`'),
  ),
});
const typedLoginSchema = v.fallback(v.object({ login: v.string() }), { login: '' });
const parseFormBody = promisify(express.urlencoded({ limit: MAX_JSON_BYTES }));

interface PageInput {
  context: ServerContext;
  query: v.InferOutput<typeof pageQuery>;
  request: Request;
}

async function readPageContext({ context, query, request }: PageInput): Promise<PageContext> {
  return {
    language: choosePageLanguage([query.lang ?? '', ...request.acceptsLanguages()]),
    operator: await readOperator(context.db),
    baseUrl: request.path.endsWith('/') ? '../' : './',
  };
}

function sendPage(response: Response, html: string) {
  response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY).type('html').send(html);
}

export const PAGE_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/privacy',
    summary: 'The privacy notice',
    access: 'anyone',
    query: pageQuery,
    responses: { 200: 'text/html' },
    async handle(input) {
      sendPage(input.response, renderPrivacyPage(await readPageContext(input)));
    },
  }),
  defineOperation({
    method: 'get',
    path: '/delete-account',
    summary: 'A form that deletes an account without the app',
    access: 'anyone',
    query: pageQuery,
    responses: { 200: 'text/html' },
    async handle(input) {
      sendPage(input.response, renderDeletionForm(await readPageContext(input)));
    },
  }),
  defineOperation({
    method: 'post',
    path: '/delete-account',
    summary: 'Delete the account that has this login and password',
    access: 'anyone',
    query: pageQuery,
    rawBody: { mediaType: 'application/x-www-form-urlencoded', schema: credentialsSchema },
    responses: { 200: 'text/html', 401: 'text/html', 422: 'text/html', 429: 'text/html' },
    async handle(input) {
      const { context, request, response } = input;
      await parseFormBody(request, response);
      const pageContext = await readPageContext(input);
      try {
        const credentials = parseInput(credentialsSchema, request.body);
        const user = await verifyCredentials(context, credentials, callerAddress(request));
        await deleteAccount(context, user.id);
        sendPage(response, renderDeletionResult(pageContext));
      } catch (error) {
        if (!(error instanceof ApiError) || ERROR_STATUS[error.code] >= ERROR_STATUS.server_error)
          throw error;
        const { retryAfterSeconds } = error.details;
        if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
        const failure = { error, ...v.parse(typedLoginSchema, request.body) };
        sendPage(
          response.status(ERROR_STATUS[error.code]),
          renderDeletionForm(pageContext, failure),
        );
      }
    },
  }),
  defineOperation({
    method: 'get',
    path: '/assets/{name}',
    summary: 'The mark and the fonts of the pages',
    access: 'anyone',
    params: v.object({ name: assetName }),
    responses: { 200: '*/*' },
    async handle({ params: { name }, response }) {
      const bytes = await readFile(ASSET_FILES[name]);
      response.set('Cache-Control', 'public, max-age=86400').type(name).send(bytes);
    },
  }),
];
