export { EmergencyScreen as default } from '../../src/screens/report/emergency/emergency-screen';
