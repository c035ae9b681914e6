import { contentChangesSchema } from '@tidecall/core/content/schemas';
import { expect, test } from 'vitest';
import { buildValidationError, refusal } from './client';
import { describeContract } from './describe-contract';

describeContract('routes that need no sign-in', (api) => {
  async function content(since?: string) {
    const query = since ? `?since=${encodeURIComponent(since)}` : '';
    return contentChangesSchema.parse((await api.nobody.get(`/content${query}`)).body);
  }

  test('GET /content gives everything, then only what changed since its cursor', async () => {
    const { species, tips, contacts, cursor } = await content();
    for (const records of [species, tips, contacts]) expect(records).not.toEqual([]);
    const nothing = { species: [], tips: [], contacts: [], removed: [] };
    expect(await content(cursor)).toMatchObject(nothing);

    const { id } = species.at(-1)!;
    await api.removeSpecies(id);
    const changes = await content(cursor);
    expect(changes).toMatchObject({ tips: [], removed: [id] });
    expect(await content(changes.cursor)).toMatchObject(nothing);
  });

  test('a malformed `since` is 422', async () => {
    const response = await api.nobody.get('/content?since=yesterday');
    expect(response).toMatchObject(buildValidationError({ since: 'invalid' }));
  });

  test('GET /health is 200, and an unknown route is a 404 in the usual shape', async () => {
    expect((await api.nobody.get('/health')).status).toBe(200);
    expect(await api.nobody.get('/whales')).toMatchObject(refusal(404, 'not_found'));
  });
});
