import type { Species } from '@tidecall/core/content/schemas';
import type { Database } from '../db/database';
import { createValidationError } from '../http/api-error';

export type KnownSpecies = Pick<Species, 'group' | 'presence'>;

/**
 * The species `speciesId`, even if it has since left the guide, or undefined for null.
 * Throws a 422 on `field` if no edition of the guide had it.
 */
export async function readKnownSpecies(
  db: Database,
  speciesId: string | null | undefined,
  field = 'speciesId',
): Promise<KnownSpecies | undefined> {
  if (speciesId === null || speciesId === undefined) return undefined;
  const { group, presence } = await db
    .selectFrom('knownSpecies')
    .select(['group', 'presence'])
    .where('id', '=', speciesId)
    .executeTakeFirstOrThrow(() =>
      createValidationError({ [field]: 'unknown_species' }, { [field]: speciesId }),
    );
  return { group, presence: presence ?? undefined };
}
