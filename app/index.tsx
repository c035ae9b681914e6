import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { sendUnattended } from './src/features/delivery/send-unattended';
import { sendInBackground } from './src/services/background/phone-background';
import { phoneServices } from './src/services/phone-services';
import { Tidecall } from './src/tidecall';

void preventAutoHideAsync();
sendInBackground(() => sendUnattended(phoneServices));

registerRootComponent(() => <Tidecall device={phoneServices} />);
