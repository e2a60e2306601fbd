import {CycleDayScreen} from './CycleDayScreen';
import {CycleRecordsScreen} from './CycleRecordsScreen';
import {CycleScreen} from './CycleScreen';
import {LactationScreen} from './LactationScreen';
import {MenopauseScreen} from './MenopauseScreen';
import {PregnancyScreen} from './PregnancyScreen';

export const cycleRoutes = {
  Cycle: {screen: CycleScreen, linking: 'cycle'},
  CycleDay: {screen: CycleDayScreen, linking: 'cycle/day/:date'},
  CycleRecords: {screen: CycleRecordsScreen, linking: 'cycle/records'},
  Pregnancy: {screen: PregnancyScreen, linking: 'pregnancy'},
  Menopause: {screen: MenopauseScreen, linking: 'menopause'},
  Lactation: {screen: LactationScreen, linking: 'lactation'},
};
