import { ReviewDetailScreen } from '../../src/screens/review/review-detail-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(ReviewDetailScreen);
