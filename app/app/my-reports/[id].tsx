import { ReportDetailScreen } from '../../src/screens/my-reports/report-detail-screen';
import { requireEngine } from '../../src/screens/shell/require-engine';

export default requireEngine(ReportDetailScreen);
