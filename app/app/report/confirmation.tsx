import { ConfirmationScreen } from '../../src/screens/report/confirmation/confirmation-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(ConfirmationScreen);
