import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from '../../../components/AccessNote';
import {useRequestRouteConsent} from '../../../hooks/workouts';
import type {WorkoutRecording} from '../../../models/workoutRecording';

/** Renders nothing unless Health Connect withholds the route until the user consents. */
export function RouteConsentNote({
  recording: {workout, points},
}: {
  recording: WorkoutRecording;
}): ReactElement | null {
  const {t} = useTranslation('workouts');
  const {mutate: requestRoute} = useRequestRouteConsent();
  return workout.route === 'needsConsent' && points.length === 0 ? (
    <Note
      icon={MapIcon}
      text={t('detail.routeConsent')}
      link={t('detail.showRoute')}
      onPress={() => requestRoute(workout)}
    />
  ) : null;
}
