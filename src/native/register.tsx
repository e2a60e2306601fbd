import 'intl-pluralrules';
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {App} from '../App';
import type {Services} from '../services';
import {ImageRenderHost} from './documents/ImageRenderHost';
import {deletePartialPdfs} from './documents/pdf';
import {nativeViews} from './services';
import {registerBackgroundRefresh} from './surfaces/background';
import {listenForLinks} from './surfaces/links';

/** Registers the root component, the link listeners and the background tasks, which all use `services`. */
export function registerApp(services: Services): void {
  const Root = (): ReactElement => (
    <>
      <App services={services} views={nativeViews} />
      <ImageRenderHost />
    </>
  );
  AppRegistry.registerComponent(name, () => Root);
  listenForLinks();
  registerBackgroundRefresh(services);
  deletePartialPdfs().catch(() => undefined);
}
