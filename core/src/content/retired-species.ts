import { inReadingOrder } from './delta';
import type { Content, SpeciesIdentity } from './schemas';

/**
 * Sets `retiredSpecies` to those of `candidates` that the guide does not list. Of two candidates
 * with one id, the later wins.
 */
export function retireUnlistedSpecies(content: Content, candidates: SpeciesIdentity[]): Content {
  const retiredById = new Map<string, SpeciesIdentity>();
  for (const { id, group, commonName, scientificName, presence } of candidates) {
    retiredById.set(id, { id, group, commonName, scientificName, presence });
  }
  for (const { id } of content.species) retiredById.delete(id);
  return inReadingOrder({ ...content, retiredSpecies: [...retiredById.values()] });
}

/** The species that a report names, even if it has since left the guide. */
export function findReportedSpecies(
  { species, retiredSpecies }: Pick<Content, 'species' | 'retiredSpecies'>,
  speciesId: string | null | undefined,
): SpeciesIdentity | undefined {
  const hasId = ({ id }: SpeciesIdentity) => id === speciesId;
  return species.find(hasId) ?? retiredSpecies.find(hasId);
}
