import type {PlatformViews} from '../../src/services/views';
import {
  devServices,
  type DevServices,
  type Surroundings,
} from '../standIns/services';
import {createBrowserDocumentServices} from './documents';
import {DatePicker, TimePicker} from './pickers';

/** The stand-ins, with those that need a browser. */
export function browserServices(surroundings: Surroundings): DevServices {
  return {...devServices(surroundings), ...createBrowserDocumentServices()};
}

export const browserViews: PlatformViews = {DatePicker, TimePicker};
