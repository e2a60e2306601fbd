import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row, SwitchRow} from '../../../components/Row';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import type {CycleOverview} from '../../../data/cycle/cycle';
import {formatIntervalDates} from '../../../lib/cycle/cycleText';
import {getLifeStageOn} from '../../../lib/cycle/lifeStage';
import {formatGestationalAge} from '../../../lib/pregnancy/pregnancyText';
import type {PregnancyInterval} from '../../../models/lifeStage';
import {ContraceptionRow} from './ContraceptionRow';
import {EndPregnancySheet} from './EndPregnancySheet';
import {PregnancySheet} from './PregnancySheet';
import {STAGE_ICONS} from './stageIcons';

export function LifeStageCard({cycle}: {cycle: CycleOverview}): ReactElement {
  const {t} = useTranslation('cycle');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const [isStarting, setIsStarting] = useState(false);
  const [endingInterval, setEndingInterval] = useState<PregnancyInterval>();
  const {pregnancy, lactation, menopause, isAfterPregnancy} = getLifeStageOn(
    cycle.intervals,
    today,
  );
  const pregnancyHint = t(
    isAfterPregnancy ? 'actions.pregnancyOff' : 'actions.pregnancyHint',
  );
  return (
    <Card padding="rows" title={t('actions.lifeStage')}>
      <SwitchRow
        {...STAGE_ICONS.pregnancy}
        title={t('stage.pregnancy')}
        subtitle={pregnancy ? formatGestationalAge(pregnancy) : pregnancyHint}
        value={pregnancy !== undefined}
        onChange={() =>
          pregnancy
            ? setEndingInterval(pregnancy.interval)
            : setIsStarting(true)
        }
      />
      <Row
        {...STAGE_ICONS.lactation}
        title={t('stage.lactation')}
        subtitle={
          lactation
            ? formatIntervalDates(lactation, format)
            : t('actions.lactationHint')
        }
        onPress={() => navigation.navigate('Lactation')}
      />
      <Row
        {...STAGE_ICONS.menopause}
        title={t(`stage.${menopause?.kind ?? 'menopause'}`)}
        subtitle={
          menopause
            ? formatIntervalDates(menopause, format)
            : t('actions.menopauseHint')
        }
        onPress={() => navigation.navigate('Menopause')}
      />
      <ContraceptionRow intervals={cycle.intervals} date={today} />
      {isStarting && (
        <PregnancySheet
          cycle={cycle}
          onClose={() => setIsStarting(false)}
          onSaved={() => navigation.navigate('Pregnancy')}
        />
      )}
      {endingInterval && (
        <EndPregnancySheet
          interval={endingInterval}
          onClose={() => setEndingInterval(undefined)}
        />
      )}
    </Card>
  );
}
