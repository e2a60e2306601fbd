import {DiagnosesScreen} from './DiagnosesScreen';
import {ExportScreen} from './ExportScreen';

export const exportRoutes = {
  ExportReports: {screen: ExportScreen, linking: 'export'},
  Diagnoses: {screen: DiagnosesScreen, linking: 'diagnoses'},
};
