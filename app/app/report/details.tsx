import { DetailsScreen } from '../../src/screens/report/details/details-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(DetailsScreen);
