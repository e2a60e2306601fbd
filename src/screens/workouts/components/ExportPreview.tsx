import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {StatGrid} from '../../../components/Figures';
import {Notice} from '../../../components/Notice';
import {useFormat} from '../../../contexts/CoreContext';
import type {WorkoutExportRequest} from '../../../data/workouts/export';
import {buildCsvRows} from '../../../lib/workouts/export/csvRows';
import type {ExportSelection} from '../../../lib/workouts/export/selection';
import type {ExportSource} from '../../../lib/workouts/export/source';
import {listMainFigures} from '../../../lib/workouts/figures';
import {getTrackTotals} from '../../../lib/workouts/track';
import {countPoints} from '../../../lib/workouts/trimRoute';
import {formatDistance} from '../../../lib/workouts/units';
import type {WorkoutExportOptions} from '../../../models/workoutExport';
import {DocumentPreview} from './DocumentPreview';
import {RouteMap} from './RouteMap';

/** What a GPX or CSV file will hold. */
function DataPreview({source}: {source: ExportSource}): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const {analysis, route, track, media} = source;
  if (route.segments.length === 0) {
    const rowCount = {
      label: t('export.rows'),
      figure: format.figure('count', buildCsvRows(source).length),
    };
    return (
      <Card>
        <StatGrid
          stats={[rowCount, ...listMainFigures(analysis, format).slice(0, 2)]}
        />
      </Card>
    );
  }
  const stats = [
    {
      label: t('export.sharedDistance'),
      figure: formatDistance(
        getTrackTotals(track).distanceM,
        analysis.workout,
        format,
      ),
    },
    {
      label: t('export.points'),
      figure: format.figure('count', countPoints(route)),
    },
  ];
  return (
    <Card>
      <RouteMap
        workout={analysis.workout}
        route={route}
        track={track}
        media={media}
      />
      <StatGrid stats={stats} />
    </Card>
  );
}

interface Props extends WorkoutExportRequest {
  selection: ExportSelection;
  onChange(change: Partial<WorkoutExportOptions>): void;
}

export function ExportPreview({
  context,
  options,
  selection,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const isGpx = options.format === 'gpx';
  if (selection.isRouteHidden) {
    const action = {
      label: t(isGpx ? 'privacy.csvWithoutCoordinates' : 'privacy.withoutMap'),
      onPress: () =>
        onChange({includesMap: false, format: isGpx ? 'csv' : options.format}),
    };
    // As high as the preview that it replaces, so that the slider does not move while it is dragged.
    return (
      <View className="min-h-[330px] justify-center rounded-card bg-card">
        <Notice
          icon={MapPinOff}
          title={t('privacy.emptyTitle')}
          body={t('privacy.emptyBody')}
          action={action}
        />
      </View>
    );
  }
  return isGpx || options.format === 'csv' ? (
    <DataPreview source={selection.source} />
  ) : (
    <DocumentPreview key={options.format} context={context} options={options} />
  );
}
