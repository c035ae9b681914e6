import { ProfileScreen } from '../../src/screens/profile/profile-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(ProfileScreen);
