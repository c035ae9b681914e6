import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../language';
import { BUNDLED_CONTENT, BUNDLE_VERSION } from './bundled';
import { inconsistenciesOf } from './consistency';
import { contentCursor } from './cursor';
import { inReadingOrder } from './delta';
import { contentSchema } from './schemas';

const { species, tips, contacts } = BUNDLED_CONTENT;
const texts = [
  ...species.flatMap(({ commonName, idFeatures, localNote }) => [
    commonName,
    idFeatures,
    localNote,
  ]),
  ...tips.map(({ text }) => text),
  ...contacts.map(({ name }) => name),
].filter((text) => text !== undefined);

describe('the bundled content', () => {
  it('passes every check that an import must pass, and is in reading order', () => {
    expect(v.parse(contentSchema, BUNDLED_CONTENT)).toEqual(BUNDLED_CONTENT);
    expect(inconsistenciesOf(BUNDLED_CONTENT)).toEqual([]);
    expect(inReadingOrder(BUNDLED_CONTENT)).toEqual(BUNDLED_CONTENT);
  });

  it('changes only together with its version', () => {
    expect(
      [BUNDLE_VERSION, contentCursor(BUNDLED_CONTENT)],
      'If this BUNDLE_VERSION has been released, raise it. Then update the expected cursor',
    ).toEqual([2, '3c3b96f932182974bfe4f79e2fd6e6a8']);
  });

  it('lists 20 cetaceans and 5 turtles, starting with those that people meet', () => {
    expect(species.filter(({ group }) => group === 'cetacean')).toHaveLength(20);
    expect(species.filter(({ group }) => group === 'turtle')).toHaveLength(5);
    expect(new Set(species.map(({ taxonId }) => taxonId)).size).toBe(25);
    expect(species.slice(0, 3).map(({ id }) => id)).toEqual([
      'sousa-chinensis',
      'neophocaena-phocaenoides',
      'chelonia-mydas',
    ]);
  });

  it('links look-alikes both ways', () => {
    const links = species.flatMap(({ id, lookAlikeIds }) => lookAlikeIds.map((to) => [id, to]));
    for (const [from, to] of links) expect(links).toContainEqual([to, from]);
  });

  it('has every text in each language, line for line and with the same figures', () => {
    const figures = (words) => (words.match(/\d+/g) ?? []).sort();
    for (const text of texts) {
      for (const language of LANGUAGES) {
        expect(/\p{Script=Han}/u.test(text[language]), text.en).toBe(language !== 'en');
        expect(text[language].split('\n'), text.en).toHaveLength(text.en.split('\n').length);
        expect(figures(text[language]), text.en).toEqual(figures(text.en));
      }
    }
  });

  it('keeps the two Chinese scripts apart', () => {
    for (const text of texts) {
      expect(text['zh-Hant']).not.toMatch(/[龟鲸鳍线热时体头渔网绳伤为这]/);
      expect(text['zh-Hans']).not.toMatch(/[龜鯨鰭線熱時體頭漁網繩傷為這牠]/);
    }
  });

  it('leaves the hotline’s number to its one record, where the operator changes it', () => {
    expect(JSON.stringify(texts)).not.toContain(contacts[0].phone);
  });

  it('words each don’t so that it can’t be misread on its own', () => {
    for (const { text } of tips.filter(({ kind }) => kind === 'dont')) {
      expect(text.en).toMatch(/^Don’t /);
      expect(text['zh-Hant']).toContain('切勿');
      expect(text['zh-Hans']).toContain('不要');
    }
  });
});
