import { MyReportsScreen } from '../../src/screens/my-reports/my-reports-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(MyReportsScreen);
