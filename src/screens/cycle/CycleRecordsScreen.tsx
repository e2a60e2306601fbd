import History from 'lucide-react-native/icons/history';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFormat} from '../../contexts/CoreContext';
import {useLifeStage} from '../../hooks/cycle';
import {formatIntervalDates, getIntervalName} from '../../lib/cycle/cycleText';
import type {StageInterval} from '../../models/lifeStage';
import {ConditionsCard} from './components/ConditionsCard';
import {IntervalSheet} from './components/IntervalSheet';
import {STAGE_ICONS} from './components/stageIcons';

/** Past life stages are listed only here, so that nobody meets an ended pregnancy unprompted. */
export function CycleRecordsScreen(): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const load = useLifeStage();
  const [selected, setSelected] = useState<StageInterval>();
  return (
    <Screen title={t('interval.title')}>
      <Loaded load={load}>
        {({intervals}) => (
          <>
            {intervals.length === 0 ? (
              <Notice
                icon={History}
                color="cycle"
                title={t('interval.emptyTitle')}
                body={t('interval.emptyBody')}
              />
            ) : (
              <Card padding="rows">
                {[...intervals].reverse().map(interval => (
                  <Row
                    key={interval.id}
                    {...STAGE_ICONS[interval.kind]}
                    title={getIntervalName(interval)}
                    subtitle={formatIntervalDates(interval, format)}
                    onPress={() => setSelected(interval)}
                  />
                ))}
              </Card>
            )}
            {selected && (
              <IntervalSheet
                getInitial={() => selected}
                intervals={intervals}
                onClose={() => setSelected(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
      <ConditionsCard />
    </Screen>
  );
}
