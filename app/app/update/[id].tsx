export { UpdateScreen as default } from '../../src/screens/update/update-screen';
