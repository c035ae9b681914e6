import '@expo/metro-runtime';
import '@tidecall/app/global.css';
import './app/preview.css';
import { Tidecall } from '@tidecall/app/root/tidecall';
import { registerRootComponent } from 'expo';
import { addFonts } from './app/add-fonts';
import { addPositionControl } from './app/add-position-control';
import { browserServices } from './app/browser-services';
import { seedSignIn } from './app/seed-sign-in';

addFonts();
addPositionControl(browserServices.locator);

void seedSignIn(browserServices).then(() =>
  registerRootComponent(() => <Tidecall device={browserServices} />),
);
