import { RegisterScreen } from '../../src/screens/auth/register-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(RegisterScreen);
