import {PERIOD_IDS, REPORT_IDS} from '../../models/report';
import {EXPORT_SUBJECTS} from '../../models/reportExport';
import {DiagnosesScreen} from './DiagnosesScreen';
import {ExportScreen} from './ExportScreen';

export const exportRoutes = {
  ExportReports: {
    screen: ExportScreen,
    linking: {
      path: 'export',
      parse: {
        reportIds: (text: string) =>
          REPORT_IDS.filter(id => text.split(',').includes(id)),
        period: (text: string) => PERIOD_IDS.find(id => id === text),
        subject: (text: string) => EXPORT_SUBJECTS.find(id => id === text),
      },
    },
  },
  Diagnoses: {screen: DiagnosesScreen, linking: 'diagnoses'},
};
