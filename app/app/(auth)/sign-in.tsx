import { SignInScreen } from '../../src/screens/auth/sign-in-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(SignInScreen);
