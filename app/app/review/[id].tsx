export { ReviewDetailScreen as default } from '../../src/screens/review/review-detail-screen';
