import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { phoneServices } from './root/phone-services';
import { sendUnattended } from './root/send-unattended';
import { Tidecall } from './root/tidecall';
import { sendInBackground } from './src/services/background/periodic-task';

void preventAutoHideAsync();
sendInBackground(() => sendUnattended(phoneServices));

registerRootComponent(() => <Tidecall device={phoneServices} />);
