import '@expo/metro-runtime';
import '@tidecall/app/global.css';
import './app/preview.css';
import { Tidecall } from '@tidecall/app/src/tidecall';
import { registerRootComponent } from 'expo';
import { addFonts } from './app/add-fonts';
import { browserServices } from './app/browser-services';

addFonts();

registerRootComponent(() => <Tidecall device={browserServices} />);
