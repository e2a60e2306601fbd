import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {PeriodSelector} from '../../components/PeriodSelector';
import {Screen} from '../../components/Screen';
import {useAssessments, useMoodHistory} from '../../hooks/mood';
import {usePeriod} from '../../hooks/period';
import {AssessmentsCard} from './components/AssessmentsCard';
import {CheckInsCard} from './components/CheckInsCard';
import {MoodSummaryCard} from './components/MoodSummaryCard';

export function MoodScreen(): ReactElement {
  const {t} = useTranslation('log');
  const navigation = useNavigation();
  const selection = usePeriod();
  const moodHistory = useMoodHistory(selection.period);
  const assessments = useAssessments();
  return (
    <Screen
      title={t('mood.history')}
      footer={
        <Button
          label={t('mood.checkIn')}
          onPress={() =>
            navigation.navigate('LogEntry', {kind: 'mood'}, {pop: true})
          }
        />
      }>
      <PeriodSelector selection={selection} />
      <Loaded load={moodHistory} skeleton={[380, 160]}>
        {history => (
          <>
            <MoodSummaryCard history={history} />
            {history.checkIns.length > 0 && (
              <CheckInsCard checkIns={history.checkIns} />
            )}
          </>
        )}
      </Loaded>
      <Loaded load={assessments} skeleton={[96]}>
        {data => <AssessmentsCard {...data} />}
      </Loaded>
    </Screen>
  );
}
