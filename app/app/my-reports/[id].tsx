export { ReportDetailScreen as default } from '../../src/screens/my-reports/report-detail-screen';
