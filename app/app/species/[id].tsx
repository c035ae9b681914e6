export { SpeciesScreen as default } from '../../src/screens/guide/species-screen';
