import { SightingsScreen } from '../../src/screens/review/sightings-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(SightingsScreen);
