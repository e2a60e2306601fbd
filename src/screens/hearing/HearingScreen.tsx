import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../components/Loaded';
import {PeriodSelector} from '../../components/PeriodSelector';
import {Screen} from '../../components/Screen';
import {useSoundLevels, useWeeklyDose} from '../../hooks/hearing';
import {usePeriod} from '../../hooks/period';
import {AllowanceCard} from './components/AllowanceCard';
import {DoseCard} from './components/DoseCard';
import {LevelCard} from './components/LevelCard';

function LevelHistory(): ReactElement {
  const selection = usePeriod();
  const load = useSoundLevels(selection.period);
  return (
    <>
      <PeriodSelector selection={selection} />
      <Loaded load={load} skeleton={[204, 204]}>
        {metrics =>
          metrics.map(levels => (
            <LevelCard key={levels.metric} levels={levels} />
          ))
        }
      </Loaded>
    </>
  );
}

export function HearingScreen(): ReactElement {
  const {t} = useTranslation('hearing');
  const load = useWeeklyDose();
  return (
    <Screen pullsToRefresh title={t('title')}>
      <Loaded load={load} skeleton={[380, 204]}>
        {dose => (
          <>
            <DoseCard dose={dose} />
            {dose.series.access !== 'unsupported' && <LevelHistory />}
          </>
        )}
      </Loaded>
      <AllowanceCard />
    </Screen>
  );
}
