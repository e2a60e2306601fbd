import './global.css';
import {registerApp} from './src/native/register';
import {nativeServices} from './src/native/services';

registerApp(nativeServices);
