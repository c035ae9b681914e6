import { requireEngine } from '../../src/screens/shell/require-engine';
import { UpdateScreen } from '../../src/screens/update/update-screen';

export default requireEngine(UpdateScreen);
