import { ResetPasswordScreen } from '../../src/screens/auth/reset-password-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(ResetPasswordScreen);
