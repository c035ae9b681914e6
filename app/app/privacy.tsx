export { PrivacyScreen as default } from '../src/screens/profile/privacy-screen';
