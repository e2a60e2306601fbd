import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {App} from '../App';
import type {Services} from '../services';
import {ImageRenderHost} from './documents/ImageRenderHost';
import {nativeViews} from './services';

/** Makes the app known to the phone, with the services that its entry chose. */
export function registerApp(services: Services): void {
  const Root = (): ReactElement => (
    <>
      <App services={services} views={nativeViews} />
      <ImageRenderHost />
    </>
  );
  AppRegistry.registerComponent(name, () => Root);
}
