import { SummaryScreen } from '../../src/screens/review/summary-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(SummaryScreen);
