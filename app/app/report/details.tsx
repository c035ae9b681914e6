export { DetailsScreen as default } from '../../src/screens/report/details/details-screen';
