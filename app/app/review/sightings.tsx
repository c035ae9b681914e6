export { SightingsScreen as default } from '../../src/screens/review/sightings-screen';
