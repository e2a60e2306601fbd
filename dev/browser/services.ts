import type {PlatformViews} from '../../src/services/views';
import {
  devServices,
  type DevServices,
  type Surroundings,
} from '../standIns/services';
import {createBrowserDocumentServices} from './documents';
import {DatePicker, TimePicker} from './pickers';
import {createImageServices} from '../standIns/imagePicker';
import {chooseImages} from './chooseFiles';

/** The stand-ins, with those that need a browser. */
export function browserServices(surroundings: Surroundings): DevServices {
  return {
    ...devServices(surroundings),
    ...createBrowserDocumentServices(),
    ...createImageServices(chooseImages),
  };
}

export const browserViews: PlatformViews = {DatePicker, TimePicker};
