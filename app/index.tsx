import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { phoneServices } from './src/services/phone-services';
import { Tidecall } from './src/tidecall';

void preventAutoHideAsync();

registerRootComponent(() => <Tidecall device={phoneServices} />);
