import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { describe, expect, it } from 'vitest';

import { plateFor } from './plate-catalogue';
import { SILHOUETTES } from './silhouettes';

const { species } = BUNDLED_CONTENT;

describe('plateFor', () => {
  it.each(species)('has a whole plate for $id', ({ id, group }) => {
    const plate = plateFor(id, group);

    expect(plate).not.toBe(SILHOUETTES[group]);
    expect(plate.width).toBe(plate.height * 2);
    // A browser skips a bad number in a path, but Android throws.
    expect(JSON.stringify(plate)).not.toMatch(/NaN|Infinity|undefined|null/);
  });

  it('gives no two species the same plate', () => {
    const plates = species.map(({ id, group }) => JSON.stringify(plateFor(id, group)));

    expect(new Set(plates).size).toBe(species.length);
  });

  it('draws a plate once, so that its view need not render again', () => {
    expect(plateFor('chelonia-mydas', 'turtle')).toBe(plateFor('chelonia-mydas', 'turtle'));
  });

  it.each(['orcinus-orca', 'constructor'])(
    "gives the unknown id %s its group's silhouette",
    (id) => {
      expect(plateFor(id, 'cetacean')).toBe(SILHOUETTES.cetacean);
      expect(plateFor(id, 'turtle')).toBe(SILHOUETTES.turtle);
    },
  );
});
