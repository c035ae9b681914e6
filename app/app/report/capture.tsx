import { CaptureScreen } from '../../src/screens/report/capture/capture-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(CaptureScreen);
