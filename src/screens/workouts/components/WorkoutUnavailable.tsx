import {StackActions, useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessNote} from '../../../components/AccessNote';
import {Loaded} from '../../../components/Loaded';
import {Notice} from '../../../components/Notice';
import {PremiumLock} from '../../../components/PremiumLock';
import type {WorkoutResult} from '../../../data/workouts/detail';
import type {Load} from '../../../hooks/useCoreQuery';

interface Props {
  load: Load<WorkoutResult<unknown>>;
  skeleton: number[];
}

/** The states in which there is no workout to show: loading, failed, missing and locked. */
export function WorkoutUnavailable({load, skeleton}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  return (
    <Loaded load={load} skeleton={skeleton}>
      {result =>
        result.status === 'missing' ? (
          <Notice
            icon={SearchX}
            title={t('detail.missingTitle')}
            body={t('detail.missingBody')}
            action={{
              label: t('detail.showAll'),
              onPress: () =>
                navigation.dispatch(StackActions.popTo('Workouts')),
            }}>
            <AccessNote state={result.readState} kind="workouts" isEmpty />
          </Notice>
        ) : (
          <PremiumLock
            feature="history"
            title={t('list.lockedTitle')}
            body={t('list.lockedBody')}
          />
        )
      }
    </Loaded>
  );
}
