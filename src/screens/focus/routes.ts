import {AboutYouScreen} from './AboutYouScreen';
import {ChangeFocusScreen} from './ChangeFocusScreen';
import {CheckInsScreen} from './CheckInsScreen';
import {FocusScreen} from './FocusScreen';
import {ReportOrderScreen} from './ReportOrderScreen';
import {ReviewPlanScreen} from './ReviewPlanScreen';

export const focusRoutes = {
  Focus: {screen: FocusScreen, linking: 'focus'},
  ChangeFocus: {screen: ChangeFocusScreen, linking: 'focus/change'},
  ReviewPlan: {screen: ReviewPlanScreen},
  CheckIns: {screen: CheckInsScreen, linking: 'focus/check-ins'},
  ReportOrder: {screen: ReportOrderScreen, linking: 'focus/report-order'},
  AboutYou: {screen: AboutYouScreen, linking: 'settings/about-you'},
};
