export { NotFoundScreen as default } from '../../src/screens/shell/not-found-screen';
