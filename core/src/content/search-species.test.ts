import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_CONTENT } from './bundled';
import { findFieldMark, searchSpecies } from './search-species';

const { species } = BUNDLED_CONTENT;
const found = (query) => searchSpecies(species, query).map(({ id }) => id);

describe('searchSpecies', () => {
  it.each([
    [
      'sousa-chinensis',
      [
        '  SOUSA   chinensis ',
        'sousachinensis',
        'S. chinensis',
        'ｓｏｕｓａ',
        'pink dolphin',
        'cwd',
        '白忌',
        'dolphin, chinese white',
        '粉紅海豚',
        '粉红色海豚',
        '中華白海豚',
        '中华　白海豚',
        '「白海豚」',
      ],
    ],
    ['balaenoptera-edeni', ["Bryde's", 'Bryde’s whale', 'brydes', 'Bryde＇s', 'Bryde´s']],
    ['neophocaena-phocaenoides', ['indo pacific finless', '江豚', '印度太平洋江豚']],
    ['chelonia-mydas', ['綠蠵龜']],
    ['caretta-caretta', ['赤蠵龜', '紅海龜', '红海龟', 'loggerhead sea turtle']],
  ])('finds %s however its name is typed', (id, queries) => {
    for (const query of queries) expect(found(query), query).toEqual([id]);
  });

  it('finds all five turtles by the word for them', () => {
    for (const query of ['turtles', '海龜', '海龟']) expect(found(query)).toHaveLength(5);
  });

  it.each([
    ['dolphins', 'dolphin'],
    ['Whales', 'whale'],
    ['鯨魚', '鯨'],
    ['鲸鱼', '鲸'],
    ['乌龟', '海龟'],
  ])('finds for "%s" what it finds for "%s"', (query, stem) => {
    expect(found(query)).not.toEqual([]);
    expect(found(query)).toEqual(found(stem));
  });

  it.each([
    'no dorsal fin',
    'Dolphin without a dorsal fin',
    '沒有背鰭',
    '没有 背鳍',
    '冇背鰭的海豚',
  ])('finds only the finless porpoise by the field mark "%s"', (query) =>
    expect(found(query)).toEqual(['neophocaena-phocaenoides']),
  );

  it.each([
    ['no beak', ['neophocaena-phocaenoides', 'grampus-griseus', 'pseudorca-crassidens']],
    ['turtle with a hooked beak', ['eretmochelys-imbricata']],
    ['black whale', ['pseudorca-crassidens', 'globicephala-macrorhynchus']],
    ['疤痕', ['grampus-griseus']],
  ])('finds by the description "%s"', (query, expectedIds) => {
    expect(found(query)).toEqual(expectedIds);
  });

  it('does not find a species by a feature that it lacks', () => {
    expect(found('dorsal fin')).not.toContain('neophocaena-phocaenoides');
  });

  it.each(['Cetaceans', 'Dolphins, whales', 'whales and dolphins', '海豚或鯨魚', '鯨豚', '鲸类'])(
    'finds all 20 cetaceans by the group name "%s"',
    (query) => expect(found(query)).toHaveLength(20),
  );

  it.each(['whale', '鯨'])('lists no dolphin for "%s"', (query) => {
    expect(found(query)).not.toContain('sousa-chinensis');
  });

  it('puts a name match before a field-mark match that the guide lists earlier', () => {
    expect(found('spotted')).toEqual(['stenella-attenuata', 'sousa-chinensis']);
  });

  it.each([
    ['沒有背鰭', '完全沒有背鰭'],
    ['finless', undefined],
  ])('gives for "%s" the matching field mark %s', (query, expected) => {
    expect(findFieldMark(species[1], query)).toBe(expected);
  });

  it('finds a species by each of its field marks, in each language', () => {
    for (const entry of species) {
      for (const mark of Object.values(entry.idFeatures).join('\n').split('\n')) {
        expect(searchSpecies([entry], mark), mark).toEqual([entry]);
      }
    }
  });

  it('gives everything for a blank query, and nothing for an animal that is not listed', () => {
    expect(found('  ')).toHaveLength(species.length);
    expect(found('walrus (.*')).toEqual([]);
  });

  it('finds a species by any piece of any of its names', () => {
    const names = species.flatMap(({ id, commonName, scientificName }) =>
      [...Object.values(commonName), scientificName].map((name) => ({ id, name })),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...names),
        fc.nat(8),
        fc.nat(30),
        ({ id, name }, from, length) => {
          expect(found(name.slice(from, from + length).toUpperCase())).toContain(id);
        },
      ),
      { seed: 1823 },
    );
  });
});
