import {
  buildDocumentFile,
  buildPreviewPage,
} from '../data/export/documentExport';
import {
  buildImageFile,
  type ImageExportInput,
} from '../data/export/imageExport';
import {loadReportOrder} from '../data/focus/reportOrder';
import {isPremium} from '../data/premium/premium';
import type {Size} from '../models/chart';
import type {ExportInput} from '../models/export';
import type {ReportId} from '../models/report';
import type {DocumentExportOptions} from '../models/reportExport';
import {useExportJob, type ExportControl} from './exportJob';
import {useCoreQuery, type Load} from './useCoreQuery';

export function useExportSetup(): Load<{
  isPremium: boolean;
  reportOrder: ReportId[];
}> {
  return useCoreQuery(['exportSetup'], async core => ({
    isPremium: await isPremium(core),
    reportOrder: await loadReportOrder(core),
  }));
}

export function usePreviewPage(reportId: ReportId): Load<Size & {svg: string}> {
  return useCoreQuery(['previewPage', reportId], core =>
    buildPreviewPage(core, reportId),
  );
}

export function useDocumentExport(): ExportControl<
  ExportInput & DocumentExportOptions
> {
  return useExportJob<ExportInput & DocumentExportOptions>(buildDocumentFile);
}

export function useImageExport(): ExportControl<ImageExportInput> {
  return useExportJob(buildImageFile);
}
