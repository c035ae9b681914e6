import { ReviewScreen } from '../../src/screens/review/review-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(ReviewScreen);
