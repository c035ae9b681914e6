export { SignInScreen as default } from '../../src/screens/auth/sign-in-screen';
