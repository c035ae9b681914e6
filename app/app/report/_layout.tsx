export { ReportLayout as default } from '../../src/screens/report/report-layout';
