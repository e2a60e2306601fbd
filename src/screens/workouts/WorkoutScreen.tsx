import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useFormat} from '../../contexts/CoreContext';
import type {LoadedWorkout, WorkoutKey} from '../../data/workouts/detail';
import {useWorkout} from '../../hooks/workouts';
import {
  listConditionFigures,
  listMainFigures,
  listTechniqueFigures,
} from '../../lib/workouts/figures';
import {getDeviceName, getWorkoutTitle} from '../../lib/workouts/names';
import type {WorkoutMedia} from '../../models/workoutRecording';
import {MatchedSessionCard} from '../plan/components/PlanLinks';
import {
  BestEffortsCard,
  FiguresCard,
  LoadCard,
  StrokesCard,
} from './components/FigureCards';
import {MapAndCharts} from './components/MapAndCharts';
import {MediaCard} from './components/MediaCard';
import {MediaSheet} from './components/MediaSheet';
import {SplitsCard} from './components/SplitsCard';
import {WorkoutUnavailable} from './components/WorkoutUnavailable';
import {ZonesCard} from './components/ZonesCard';

const HEADLINE_FIGURE_COUNT = 3;

interface CardsProps {
  detail: LoadedWorkout;
  onChangeTrim(): void;
}

function WorkoutCards({detail, onChangeTrim}: CardsProps): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const [openedMedia, setOpenedMedia] = useState<WorkoutMedia>();
  const {analysis, media} = detail;
  const {workout} = analysis;
  const figures = listMainFigures(analysis, format);
  return (
    <>
      <MapAndCharts
        detail={detail}
        figures={figures.slice(0, HEADLINE_FIGURE_COUNT)}
        onOpenMedia={setOpenedMedia}
        onChangeTrim={onChangeTrim}
      />
      <MatchedSessionCard workoutId={workout.id} />
      <MediaCard detail={detail} onOpenMedia={setOpenedMedia} />
      <StrokesCard analysis={analysis} />
      <SplitsCard analysis={analysis} />
      <ZonesCard analysis={analysis} />
      <LoadCard analysis={analysis} />
      <BestEffortsCard analysis={analysis} />
      <FiguresCard
        title={t('detail.technique')}
        figures={listTechniqueFigures(analysis, format)}
      />
      <FiguresCard
        title={t('detail.conditions')}
        figures={listConditionFigures(workout, format)}
      />
      <FiguresCard
        title={t('detail.overview')}
        figures={[
          ...figures.slice(HEADLINE_FIGURE_COUNT),
          {
            label: t('figure.device'),
            figure: {value: getDeviceName(workout), unit: ''},
          },
        ]}
      />
      {openedMedia && (
        <MediaSheet
          workout={workout}
          media={media}
          item={openedMedia}
          onChange={setOpenedMedia}
        />
      )}
    </>
  );
}

export function WorkoutScreen({
  route: {params},
}: StaticScreenProps<WorkoutKey>): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const {calendar} = useFormat();
  const load = useWorkout(params);
  const detail = load.data?.status === 'ready' ? load.data.value : undefined;
  const openExport = (): void =>
    navigation.navigate('WorkoutExport', {id: params.id, date: params.date});
  return (
    <Screen
      title={
        detail
          ? getWorkoutTitle(detail.analysis.workout, calendar)
          : t('detail.title')
      }
      actions={
        detail && (
          <IconButton
            icon={Share}
            label={t('detail.export')}
            onPress={openExport}
          />
        )
      }>
      {detail ? (
        <WorkoutCards detail={detail} onChangeTrim={openExport} />
      ) : (
        <WorkoutUnavailable load={load} skeleton={[360, 320]} />
      )}
    </Screen>
  );
}
