export { MyReportsScreen as default } from '../../src/screens/my-reports/my-reports-screen';
