import {DayReadingsScreen} from './DayReadingsScreen';
import {ReportScreen} from './ReportScreen';
import {ReportsScreen} from './ReportsScreen';

export const reportsRoutes = {
  Reports: {screen: ReportsScreen, linking: 'reports'},
  Report: {screen: ReportScreen, linking: 'reports/:id'},
  DayReadings: {screen: DayReadingsScreen, linking: 'readings/:metric/:date'},
};
