export { ReviewScreen as default } from '../../src/screens/review/review-screen';
