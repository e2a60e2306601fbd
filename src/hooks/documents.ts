import {
  buildImageFile,
  type ImageExportInput,
} from '../data/export/imageExport';
import {useExportJob, type ExportControl} from './exportJob';

export function useImageExport(): ExportControl<ImageExportInput> {
  return useExportJob(buildImageFile);
}
