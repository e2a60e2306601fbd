import '../global.css';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {registerApp} from '../src/native/register';
import {nativeServices} from '../src/native/services';
import {createDevBilling} from './standIns/billing';

registerApp({
  ...nativeServices,
  billing: createDevBilling(
    nativeServices.clock,
    createAsyncStorage('billing'),
  ),
});
