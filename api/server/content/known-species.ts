import type { Species } from '@tidecall/core/content/schemas';
import type { ReportFields } from '@tidecall/core/reports/report-fields';
import { sql } from 'kysely';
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

/**
 * As `readKnownSpecies`, but also throws a 422 unless some edition of the guide had the species in
 * `group`. A queued report may predate the operator's change of a species' group.
 */
export async function readSpeciesOfGroup(
  db: Database,
  { speciesId, group }: Pick<ReportFields, 'speciesId' | 'group'>,
  field = 'speciesId',
): Promise<KnownSpecies | undefined> {
  const species = await readKnownSpecies(db, speciesId, field);
  if (species && species.group !== group) {
    const fragment = JSON.stringify({ species: [{ id: speciesId, group }] });
    await db
      .selectFrom('contentEditions')
      .select('cursor')
      .where(sql<boolean>`content @> ${fragment}`)
      .executeTakeFirstOrThrow(() =>
        createValidationError({ [field]: 'unknown_species' }, { speciesId, group }),
      );
  }
  return species;
}
