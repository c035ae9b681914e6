export { ResetPasswordScreen as default } from '../../src/screens/auth/reset-password-screen';
