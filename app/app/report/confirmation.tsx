export { ConfirmationScreen as default } from '../../src/screens/report/confirmation/confirmation-screen';
