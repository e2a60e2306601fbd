import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessNote} from '../../components/AccessNote';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SPORT_ICONS} from '../../components/sportIcons';
import {useRefresh} from '../../hooks/health';
import {useWorkoutHistory} from '../../hooks/workouts';
import {WorkoutList} from './components/WorkoutList';

export function WorkoutsScreen(): ReactElement {
  const {t} = useTranslation('workouts');
  const history = useWorkoutHistory();
  const refresh = useRefresh();
  return (
    <Screen title={t('list.title')} scrolls={!history.data?.workouts.length}>
      <Loaded load={history} skeleton={[68, 420]}>
        {({workouts, ...readState}) =>
          workouts.length > 0 ? (
            <WorkoutList workouts={workouts} readState={readState} />
          ) : (
            <Notice
              icon={SPORT_ICONS.run}
              color="workout"
              title={t('list.emptyTitle')}
              body={t('list.emptyBody')}
              action={{
                label: t('list.refresh'),
                onPress: () => refresh.mutate(),
              }}>
              <AccessNote state={readState} kind="workouts" isEmpty />
            </Notice>
          )
        }
      </Loaded>
    </Screen>
  );
}
