export { SummaryScreen as default } from '../../src/screens/review/summary-screen';
