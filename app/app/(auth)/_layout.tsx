export { AuthLayout as default } from '../../src/screens/auth/auth-layout';
