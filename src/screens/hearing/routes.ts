import {HearingScreen} from './HearingScreen';

export const hearingRoutes = {
  Hearing: {screen: HearingScreen, linking: 'hearing'},
};
