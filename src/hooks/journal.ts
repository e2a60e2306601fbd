import {useTranslation} from 'react-i18next';
import {showToast} from '../contexts/toast';
import {
  buildJournalFile,
  countJournalItems,
  restorePickedJournal,
  type RestoreCounts,
} from '../data/journal/backup';
import type {Parsed} from '../lib/input/parseAmount';
import type {ExportInput} from '../models/export';
import {useExportJob, type ExportControl} from './exportJob';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export function useJournalItemCount(): Load<number> {
  return useCoreQuery(['journalItemCount'], countJournalItems);
}

export function useJournalExport(): ExportControl<ExportInput> {
  return useExportJob(buildJournalFile);
}

export function useJournalRestore(): Action<
  void,
  Parsed<RestoreCounts> | undefined
> {
  const {t} = useTranslation('log');
  return useCoreAction(restorePickedJournal, () =>
    showToast({text: t('journal.error.interrupted'), failed: true}),
  );
}
