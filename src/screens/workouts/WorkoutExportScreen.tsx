import type {StaticScreenProps} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ExportActions} from '../../components/documents/ExportActions';
import {PersonFields} from '../../components/documents/PersonFields';
import {Screen} from '../../components/Screen';
import {UnsavedGuard} from '../../components/UnsavedGuard';
import type {WorkoutKey} from '../../data/workouts/detail';
import type {
  ExportContext,
  WorkoutExportInput,
} from '../../data/workouts/export';
import {usePremium} from '../../hooks/premium';
import {
  useExportContext,
  useSaveTrimOnUnmount,
  useWorkoutExportJob,
} from '../../hooks/workoutExport';
import {selectExportContent} from '../../lib/workouts/export/selection';
import type {WorkoutExportOptions} from '../../models/workoutExport';
import {ExportPreview} from './components/ExportPreview';
import {FormatPicker} from './components/FormatPicker';
import {PhotoPicker} from './components/PhotoPicker';
import {PrivacyCard} from './components/PrivacyCard';
import {WorkoutUnavailable} from './components/WorkoutUnavailable';

function ExportForm({context}: {context: ExportContext}): ReactElement {
  const {t} = useTranslation('workouts');
  const isPremium = usePremium();
  const control = useWorkoutExportJob();
  const {detail, zoneCenters, initialOptions} = context;
  const [changes, setChanges] = useState<Partial<WorkoutExportOptions>>({});
  const options = useMemo(
    () => ({...initialOptions, ...changes}),
    [initialOptions, changes],
  );
  const {format, trimM, includesMap, photoUris, person} = options;
  const selection = useMemo(
    () =>
      selectExportContent(detail, zoneCenters, {
        format,
        trimM,
        includesMap,
        photoUris,
      }),
    [detail, zoneCenters, format, trimM, includesMap, photoUris],
  );
  useSaveTrimOnUnmount(detail.analysis.workout.id, changes.trimM);

  function changeOptions(change: Partial<WorkoutExportOptions>): void {
    // A pending job would otherwise share a file that no longer matches the screen.
    control.cancelJob();
    setChanges(previous => ({...previous, ...change}));
  }

  const input: WorkoutExportInput = {
    kind: format === 'doctor' ? 'doctorSummary' : format,
    trimM,
    context,
    options,
  };
  const footer = (
    <ExportActions
      control={control}
      input={selection.isRouteHidden ? undefined : input}
      printable={isPremium && (format === 'pdf' || format === 'doctor')}
    />
  );
  return (
    <Screen title={t('export.title')} footer={footer}>
      <FormatPicker
        options={options}
        recording={detail.recording}
        onChange={changeOptions}
      />
      <ExportPreview
        context={context}
        options={options}
        selection={selection}
        onChange={changeOptions}
      />
      {format !== 'doctor' && detail.recording.points.length > 0 && (
        <PrivacyCard
          options={options}
          hiddenPhotoCount={
            detail.media.length - selection.availableMedia.length
          }
          onChange={changeOptions}
        />
      )}
      {format === 'memory' && selection.availableMedia.length > 0 && (
        <PhotoPicker
          selection={selection}
          onChange={uris => changeOptions({photoUris: uris})}
        />
      )}
      {format === 'doctor' && (
        <Card>
          <PersonFields
            value={person}
            onChange={value => changeOptions({person: value})}
          />
        </Card>
      )}
      <UnsavedGuard
        when={
          (person.name !== '' || person.note !== '') &&
          control.job?.status !== 'done'
        }
      />
    </Screen>
  );
}

export function WorkoutExportScreen({
  route: {params},
}: StaticScreenProps<WorkoutKey>): ReactElement {
  const {t} = useTranslation('workouts');
  const load = useExportContext(params);
  return load.data?.status === 'ready' ? (
    <ExportForm key={params.id} context={load.data.value} />
  ) : (
    <Screen title={t('export.title')}>
      <WorkoutUnavailable load={load} skeleton={[130, 330, 140]} />
    </Screen>
  );
}
