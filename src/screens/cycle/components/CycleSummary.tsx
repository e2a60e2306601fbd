import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {HelpCard} from '../../../components/Help';
import {Icon, IconDisc} from '../../../components/Icon';
import {Loaded} from '../../../components/Loaded';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {CycleOverview} from '../../../data/cycle/cycle';
import {useMenopause} from '../../../hooks/menopause';
import {describePrediction} from '../../../lib/cycle/cycleText';
import {getLifeStageOn} from '../../../lib/cycle/lifeStage';
import {DEFAULT_CYCLE_DAYS} from '../../../lib/cycle/pastPeriod';
import {CountRing, Headline} from './Headline';
import {PeriodGapHeadline} from './PeriodGapHeadline';
import {PregnancyHeadline} from './PregnancyProgressCard';
import {STAGE_ICONS} from './stageIcons';

interface Props {
  cycle: CycleOverview;
}

function PredictionCard({cycle}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const {cycleDay, prediction, flowDays, readState} = cycle;
  const {isAfterPregnancy} = getLifeStageOn(cycle.intervals, useToday());
  const {title, body} = describePrediction(prediction, format);
  const isResuming =
    isAfterPregnancy && prediction.status === 'needsMoreCycles';
  const graphic =
    cycleDay === undefined ? (
      <IconDisc {...STAGE_ICONS.cycling} size={64} />
    ) : (
      <CountRing
        color="cycle"
        caption={t('summary.day')}
        count={cycleDay}
        total={
          prediction.status === 'estimated'
            ? prediction.cycleLengthDays
            : DEFAULT_CYCLE_DAYS
        }
      />
    );
  return (
    <Card>
      <Headline
        graphic={graphic}
        title={title}
        body={isResuming ? t('prediction.resumeBody') : body}
      />
      <AccessNote
        state={readState}
        kind="menstrualFlow"
        isEmpty={flowDays.size === 0}
      />
    </Card>
  );
}

const CHEVRON = <Icon icon={ChevronRight} color="muted" size={18} />;

/** The first card of the Cycle screen, chosen by the current life stage. */
export function CycleSummary({cycle}: Props): ReactElement {
  const navigation = useNavigation();
  const menopauseLoad = useMenopause();
  const {pregnancy} = getLifeStageOn(cycle.intervals, useToday());
  if (pregnancy) {
    return (
      <Card onPress={() => navigation.navigate('Pregnancy')}>
        <PregnancyHeadline progress={pregnancy} trailing={CHEVRON} />
      </Card>
    );
  }
  return (
    <Loaded load={menopauseLoad} skeleton={[116]}>
      {({gap, interval, hasBleedingAfterMenopause}) => (
        <>
          {interval && hasBleedingAfterMenopause && (
            <HelpCard topic="menopauseBleeding" />
          )}
          {cycle.cycleDay === undefined &&
          gap &&
          (interval || gap.meetsDefinition) ? (
            <Card onPress={() => navigation.navigate('Menopause')}>
              <PeriodGapHeadline gap={gap} trailing={CHEVRON} />
            </Card>
          ) : (
            <PredictionCard cycle={cycle} />
          )}
        </>
      )}
    </Loaded>
  );
}
