import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ExportActions} from '../../components/documents/ExportActions';
import {PersonFields} from '../../components/documents/PersonFields';
import {Loaded} from '../../components/Loaded';
import {PremiumLock} from '../../components/PremiumLock';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {UnsavedGuard} from '../../components/UnsavedGuard';
import {useToday} from '../../contexts/CoreContext';
import {useDocumentExport, useExportSetup} from '../../hooks/documents';
import {parseCustomRange} from '../../lib/export/customRange';
import {EMPTY_PERSON_DETAILS} from '../../models/document';
import type {PeriodId, ReportId} from '../../models/report';
import {
  EXPORT_SUBJECTS,
  type DocumentFormat,
  type ExportSubject,
} from '../../models/reportExport';
import type {DateRange} from '../../models/time';
import {FormatCard} from './components/FormatCard';
import {PeriodCard} from './components/PeriodCard';
import {ReportSelectionCard} from './components/ReportSelectionCard';
import {DiagnosesSummaryCard, TagsSummaryCard} from './components/SubjectCards';

/** `from` and `to` together preselect a custom period. */
type Params = Partial<DateRange> & {
  reportIds?: readonly ReportId[];
  period?: PeriodId;
  subject?: ExportSubject;
};

/** With no selection given, the focus's leading reports are selected. */
const DEFAULT_REPORT_COUNT = 3;

export function ExportScreen({
  route: {params = {}},
}: StaticScreenProps<Params | undefined>): ReactElement {
  const {t} = useTranslation('documents');
  const today = useToday();
  const setup = useExportSetup();
  const control = useDocumentExport();
  const [subject, setSubject] = useState(params.subject ?? 'reports');
  const [selectedIds, setSelectedIds] = useState(params.reportIds);
  const [period, setPeriod] = useState(
    () => parseCustomRange(params, today) ?? params.period ?? '30d',
  );
  const [format, setFormat] = useState<DocumentFormat>('pdf');
  const [person, setPerson] = useState(EMPTY_PERSON_DETAILS);

  if (setup.data?.isPremium === false) {
    return (
      <Screen title={t('screen.title')}>
        <PremiumLock feature="export" />
      </Screen>
    );
  }

  const reportIds =
    selectedIds ?? setup.data?.reportOrder.slice(0, DEFAULT_REPORT_COUNT) ?? [];
  const kind = subject === 'reports' ? format : subject;
  const hasSelection = subject !== 'reports' || reportIds.length > 0;
  const hasTypedText = `${person.name}${person.note}`.trim() !== '';
  const footer = (
    <ExportActions
      control={control}
      input={
        hasSelection
          ? {kind, subject, format, reportIds, period, person}
          : undefined
      }
      printable={format === 'pdf'}
      shareLabel={t(`format.${format}.share`)}
    />
  );
  return (
    <Screen title={t('screen.title')} footer={setup.data && footer}>
      <Loaded load={setup} skeleton={[44, 380, 150]}>
        {({reportOrder}) => (
          <>
            <Segmented<ExportSubject>
              ground="card"
              label={t('subject.label')}
              segments={EXPORT_SUBJECTS.map(value => ({
                value,
                label: t(`subject.${value}`),
              }))}
              value={subject}
              onChange={setSubject}
            />
            {subject === 'reports' && (
              <ReportSelectionCard
                order={reportOrder}
                selectedIds={reportIds}
                onChange={setSelectedIds}
              />
            )}
            {subject === 'tags' && <TagsSummaryCard period={period} />}
            {subject === 'diagnoses' ? (
              <DiagnosesSummaryCard />
            ) : (
              <PeriodCard value={period} onChange={setPeriod} />
            )}
            <FormatCard value={format} onChange={setFormat} />
            <Card title={t('person.title')} aside={t('person.optional')}>
              <PersonFields value={person} onChange={setPerson} />
            </Card>
          </>
        )}
      </Loaded>
      <UnsavedGuard when={hasTypedText && control.job?.status !== 'done'} />
    </Screen>
  );
}
