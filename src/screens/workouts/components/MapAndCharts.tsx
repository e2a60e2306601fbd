import EyeOff from 'lucide-react-native/icons/eye-off';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Note} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {StatGrid} from '../../../components/Figures';
import {IconDisc} from '../../../components/Icon';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {Text} from '../../../components/Text';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {LoadedWorkout} from '../../../data/workouts/detail';
import {yearOf} from '../../../lib/calendar/dates';
import {nearest} from '../../../lib/collections';
import {
  buildWorkoutCharts,
  selectChartDomain,
} from '../../../lib/workouts/charts/workoutCharts';
import type {WorkoutFigure} from '../../../lib/workouts/figures';
import {describeWorkoutTime} from '../../../lib/workouts/names';
import {formatTrim} from '../../../lib/workouts/units';
import type {WorkoutMedia} from '../../../models/workoutRecording';
import {ChartsCard} from './ChartsCard';
import {RouteConsentNote} from './RouteConsentNote';
import {RouteMap} from './RouteMap';

interface Props {
  detail: LoadedWorkout;
  figures: WorkoutFigure[];
  onOpenMedia(item: WorkoutMedia): void;
  onChangeTrim(): void;
}

/** The two cards that share one cursor. It is held here, so that dragging renders nothing else. */
export function MapAndCharts({
  detail,
  figures,
  onOpenMedia,
  onChangeTrim,
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const today = useToday();
  const [cursorX, setCursorX] = useState<number>();
  const {analysis, recording, movement, mapRoute, comparison} = detail;
  const {workout} = analysis;
  const domain = useMemo(
    () => selectChartDomain(analysis, movement.track, format),
    [analysis, movement, format],
  );
  const charts = useMemo(
    () =>
      buildWorkoutCharts(analysis, recording.sensors.heartRate, domain, format),
    [analysis, recording, domain, format],
  );
  const dateStyle =
    yearOf(workout.date) === yearOf(today) ? 'withWeekday' : 'withYear';
  return (
    <>
      <Card>
        {mapRoute.segments.length > 0 && (
          <RouteMap
            workout={workout}
            route={mapRoute}
            track={movement.track}
            media={detail.media}
            cursor={
              cursorX === undefined
                ? undefined
                : nearest(domain.trackPoints, cursorX, domain.getX)?.position
            }
            onOpenMedia={onOpenMedia}
          />
        )}
        <StatGrid stats={figures} />
        <View className="flex-row items-center gap-2.5">
          <IconDisc icon={SPORT_ICONS[workout.sport]} color="workout" />
          <View className="flex-1">
            <Text variant="smallLabel">
              {describeWorkoutTime(workout, format, dateStyle)}
            </Text>
            {comparison !== undefined && (
              <Text variant="small">{comparison}</Text>
            )}
          </View>
        </View>
        <RouteConsentNote recording={recording} />
        {mapRoute.trimM > 0 && recording.points.length > 0 && (
          <Note
            icon={EyeOff}
            text={t('detail.trimmed', {distance: formatTrim(mapRoute.trimM)})}
            link={t('detail.changeTrim')}
            onPress={onChangeTrim}
          />
        )}
      </Card>
      {charts.length > 0 && (
        <ChartsCard
          charts={charts}
          cursorX={cursorX}
          onMoveCursor={setCursorX}
        />
      )}
    </>
  );
}
