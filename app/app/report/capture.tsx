export { CaptureScreen as default } from '../../src/screens/report/capture/capture-screen';
