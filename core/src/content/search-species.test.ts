import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_CONTENT } from './bundled';
import { searchSpecies } from './search-species';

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
        'dolphin, white',
        '中華白海豚',
        '中华　白海豚',
        '「白海豚」',
      ],
    ],
    ['balaenoptera-edeni', ["Bryde's", 'Bryde’s whale', 'brydes', 'Bryde＇s', 'Bryde´s']],
    ['neophocaena-phocaenoides', ['indo pacific finless', '江豚', '印度太平洋江豚']],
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

  it('gives everything for a blank query, and nothing for an animal that is not listed', () => {
    expect(found('  ')).toHaveLength(species.length);
    expect(found('shark (.*')).toEqual([]);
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
