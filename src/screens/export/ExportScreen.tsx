import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ExportActions} from '../../components/documents/ExportActions';
import {PersonFields} from '../../components/documents/PersonFields';
import {Loaded} from '../../components/Loaded';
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
  type DocumentExportOptions,
  type ExportSubject,
} from '../../models/reportExport';
import type {DateRange} from '../../models/time';
import {FormatCard} from './components/FormatCard';
import {LockedExportView} from './components/LockedExportView';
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
  const [changes, setChanges] = useState<Partial<DocumentExportOptions>>({});

  if (setup.data?.isPremium === false) {
    const reportId = params.reportIds?.[0] ?? setup.data.reportOrder[0];
    return <LockedExportView reportId={reportId} />;
  }

  function changeOptions(change: Partial<DocumentExportOptions>): void {
    // A pending job would otherwise share a report that has just been deselected.
    control.cancelJob();
    setChanges(previous => ({...previous, ...change}));
  }

  const options: DocumentExportOptions = {
    subject: params.subject ?? 'reports',
    reportIds:
      params.reportIds ??
      setup.data?.reportOrder.slice(0, DEFAULT_REPORT_COUNT) ??
      [],
    period: parseCustomRange(params, today) ?? params.period ?? '30d',
    format: 'pdf',
    person: EMPTY_PERSON_DETAILS,
    ...changes,
  };
  const {subject, reportIds, period, format, person} = options;
  const kind = subject === 'reports' ? format : subject;
  const hasSelection = subject !== 'reports' || reportIds.length > 0;
  const hasTypedText = `${person.name}${person.note}`.trim() !== '';
  const footer = (
    <ExportActions
      control={control}
      input={hasSelection ? {...options, kind} : undefined}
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
              onChange={value => changeOptions({subject: value})}
            />
            {subject === 'reports' && (
              <ReportSelectionCard
                order={reportOrder}
                selectedIds={reportIds}
                onChange={value => changeOptions({reportIds: value})}
              />
            )}
            {subject === 'tags' && <TagsSummaryCard period={period} />}
            {subject === 'diagnoses' ? (
              <DiagnosesSummaryCard />
            ) : (
              <PeriodCard
                value={period}
                onChange={value => changeOptions({period: value})}
              />
            )}
            <FormatCard
              value={format}
              onChange={value => changeOptions({format: value})}
            />
            <Card title={t('person.title')} aside={t('person.optional')}>
              <PersonFields
                value={person}
                onChange={value => changeOptions({person: value})}
              />
            </Card>
          </>
        )}
      </Loaded>
      <UnsavedGuard when={hasTypedText && control.job?.status !== 'done'} />
    </Screen>
  );
}
