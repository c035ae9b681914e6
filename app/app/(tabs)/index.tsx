export { StartScreen as default } from '../../src/screens/report/start/start-screen';
