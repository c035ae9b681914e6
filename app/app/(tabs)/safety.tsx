export { SafetyScreen as default } from '../../src/screens/safety/safety-screen';
