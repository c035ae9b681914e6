export { GuideScreen as default } from '../../src/screens/guide/guide-screen';
