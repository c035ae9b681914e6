import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { contentChangesSchema } from '@tidecall/core/content/schemas';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { OPERATOR, edited } from '../content/edited';
import { sightingBody } from '../support/samples';
import { buildValidationError, refusal } from './client';
import { describeContract } from './describe-contract';

describeContract('content, and the reports that refer to it', (api) => {
  async function content(since?: string) {
    const query = since ? `?since=${encodeURIComponent(since)}` : '';
    return v.parse(contentChangesSchema, (await api.nobody.get(`/content${query}`)).body);
  }

  test('GET /content gives everything, then only what changed since its cursor', async () => {
    const { species, tips, contacts, cursor } = await content();
    for (const records of [species, tips, contacts]) expect(records).not.toEqual([]);
    const nothing = { species: [], tips: [], contacts: [], removed: [] };
    expect(await content(cursor)).toMatchObject(nothing);

    const { id, commonName } = species.at(-1)!;
    await api.removeSpecies(id);
    const changes = await content(cursor);
    expect(changes).toMatchObject({
      tips: [],
      removed: [id],
      retiredSpecies: [{ id, commonName }],
    });
    expect(await content(changes.cursor)).toMatchObject(nothing);
  });

  test('the operator is a change of its own', async () => {
    const { cursor } = await content();
    await api.publishContent({ ...BUNDLED_CONTENT, operator: OPERATOR });
    expect(await content(cursor)).toMatchObject({ operator: OPERATOR, complete: false });
  });

  const dolphin = { group: 'cetacean', speciesId: 'sousa-chinensis' };

  test.each(['turtle', 'unknown'])('a dolphin species in the group %s is 422', async (group) => {
    const response = await api.reporter.submit(sightingBody({ ...dolphin, group }));
    expect(response).toMatchObject(buildValidationError({ speciesId: 'unknown_species' }));
  });

  test.each([
    [{ group: 'turtle' }, 422],
    [{ speciesId: 'chelonia-mydas' }, 422],
    [{ group: 'turtle', speciesId: 'chelonia-mydas' }, 201],
    [{ group: 'turtle', speciesId: null }, 201],
  ])('correcting a dolphin to %j is %i', async (correctedFields, status) => {
    const { body: report } = await api.reporter.submit(sightingBody(dolphin));
    expect((await api.reporter.sendUpdate(report, { correctedFields })).status).toBe(status);
  });

  test('a report queued before its species changed group is accepted', async () => {
    await api.publishContent(
      edited(BUNDLED_CONTENT, ({ species }) => (species[0].group = 'turtle')),
    );
    expect((await api.reporter.submit(sightingBody(dolphin))).status).toBe(201);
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
