import type { SpeciesGroup } from '@tidecall/core/reports/vocabulary';

import type { Drawing } from './drawing';
import { brydesWhale } from './plates/balaenoptera-edeni';
import { omurasWhale } from './plates/balaenoptera-omurai';
import { loggerheadTurtle } from './plates/caretta-caretta';
import { greenTurtle } from './plates/chelonia-mydas';
import { commonDolphin } from './plates/delphinus-delphis';
import { leatherbackTurtle } from './plates/dermochelys-coriacea';
import { hawksbillTurtle } from './plates/eretmochelys-imbricata';
import { pilotWhale } from './plates/globicephala-macrorhynchus';
import { rissosDolphin } from './plates/grampus-griseus';
import { longmansBeakedWhale } from './plates/indopacetus-pacificus';
import { pygmySpermWhale } from './plates/kogia-breviceps';
import { dwarfSpermWhale } from './plates/kogia-sima';
import { frasersDolphin } from './plates/lagenodelphis-hosei';
import { oliveRidleyTurtle } from './plates/lepidochelys-olivacea';
import { humpbackWhale } from './plates/megaptera-novaeangliae';
import { finlessPorpoise } from './plates/neophocaena-phocaenoides';
import { spermWhale } from './plates/physeter-macrocephalus';
import { falseKillerWhale } from './plates/pseudorca-crassidens';
import { chineseWhiteDolphin } from './plates/sousa-chinensis';
import { spottedDolphin } from './plates/stenella-attenuata';
import { stripedDolphin } from './plates/stenella-coeruleoalba';
import { spinnerDolphin } from './plates/stenella-longirostris';
import { roughToothedDolphin } from './plates/steno-bredanensis';
import { indoPacificBottlenose } from './plates/tursiops-aduncus';
import { commonBottlenose } from './plates/tursiops-truncatus';
import { SILHOUETTES } from './silhouettes';

const PLATES = new Map<string, () => Drawing>([
  ['balaenoptera-edeni', brydesWhale],
  ['balaenoptera-omurai', omurasWhale],
  ['caretta-caretta', loggerheadTurtle],
  ['chelonia-mydas', greenTurtle],
  ['delphinus-delphis', commonDolphin],
  ['dermochelys-coriacea', leatherbackTurtle],
  ['eretmochelys-imbricata', hawksbillTurtle],
  ['globicephala-macrorhynchus', pilotWhale],
  ['grampus-griseus', rissosDolphin],
  ['indopacetus-pacificus', longmansBeakedWhale],
  ['kogia-breviceps', pygmySpermWhale],
  ['kogia-sima', dwarfSpermWhale],
  ['lagenodelphis-hosei', frasersDolphin],
  ['lepidochelys-olivacea', oliveRidleyTurtle],
  ['megaptera-novaeangliae', humpbackWhale],
  ['neophocaena-phocaenoides', finlessPorpoise],
  ['physeter-macrocephalus', spermWhale],
  ['pseudorca-crassidens', falseKillerWhale],
  ['sousa-chinensis', chineseWhiteDolphin],
  ['stenella-attenuata', spottedDolphin],
  ['stenella-coeruleoalba', stripedDolphin],
  ['stenella-longirostris', spinnerDolphin],
  ['steno-bredanensis', roughToothedDolphin],
  ['tursiops-aduncus', indoPacificBottlenose],
  ['tursiops-truncatus', commonBottlenose],
]);

// A plate has thousands of computed points, so each is drawn when first shown, not at launch.
const drawn = new Map<string, Drawing>();

export function plateFor(speciesId: string, group: SpeciesGroup): Drawing {
  const plate = drawn.get(speciesId) ?? PLATES.get(speciesId)?.();
  if (!plate) return SILHOUETTES[group];
  drawn.set(speciesId, plate);
  return plate;
}
