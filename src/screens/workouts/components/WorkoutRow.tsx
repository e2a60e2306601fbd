import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FigureText} from '../../../components/Figures';
import {Icon, IconDisc} from '../../../components/Icon';
import {SPORT_ICONS} from '../../../components/sportIcons';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../contexts/CoreContext';
import {figureText} from '../../../lib/format/numbers';
import {
  formatWorkoutTime,
  getWorkoutDate,
  getWorkoutTitle,
} from '../../../lib/workouts/names';
import {formatDistance} from '../../../lib/workouts/units';
import type {Workout} from '../../../models/workout';

interface Props {
  workout: Workout;
  isLocked: boolean;
}

export const WorkoutRow = memo(function WorkoutListRow({
  workout,
  isLocked,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {id, start, distanceM} = workout;
  const title = getWorkoutTitle(workout, format.calendar);
  const startText = t('date.at', {
    date: format.date(getWorkoutDate(workout, format.calendar), 'withWeekday'),
    time: formatWorkoutTime(workout, start, format),
  });
  const duration = format.figure('duration', workout.activeS / 60);
  const figure = distanceM
    ? formatDistance(distanceM, workout, format)
    : duration;
  const showsDuration = figure !== duration && !isLocked;

  function openWorkout(): void {
    if (isLocked) {
      navigation.navigate('Paywall', {feature: 'history'});
    } else {
      navigation.navigate('Workout', {id, date: format.calendar.dateOf(start)});
    }
  }

  return (
    <View className="mx-3 bg-card px-4">
      <Touchable
        aria-label={
          isLocked ? t('locked', {name: `${title}, ${startText}`}) : undefined
        }
        onPress={openWorkout}
        className="min-h-14 flex-row items-center gap-2.5 py-2">
        <IconDisc
          icon={SPORT_ICONS[workout.sport]}
          color={isLocked ? 'muted' : 'workout'}
          size={40}
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="cardTitle" numberOfLines={2} className="shrink">
              {title}
            </Text>
            {!isLocked && <FigureText figure={figure} size="cardTitle" />}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="small">{startText}</Text>
            {showsDuration && (
              <Text variant="small">{figureText(duration)}</Text>
            )}
          </View>
        </View>
        {isLocked && <Icon icon={Lock} color="muted" size={18} />}
      </Touchable>
    </View>
  );
});
