import {textOf} from '../../i18n';
import {
  FLOW,
  MUCUS,
  nameOfCode,
  OVULATION_RESULT,
  PREGNANCY_RESULT,
} from '../../models/categories';
import type {PeriodEstimate, Prediction} from '../../models/cycle';
import type {
  IntervalKind,
  LifeStageId,
  StageInterval,
} from '../../models/lifeStage';
import type {Reading} from '../../models/sample';
import type {Formatter} from '../format/formatter';
import {getIntensityName, isSymptom} from '../symptoms/symptoms';

const t = textOf('cycle');

export function getStageName(stage: LifeStageId | IntervalKind): string {
  return t(`stage.${stage}`);
}

export function getFlowName(code: number): string {
  return t(`flow.${nameOfCode(FLOW, code) ?? 'unspecified'}`);
}

export function getMucusName(code: number): string {
  return t(`mucus.${nameOfCode(MUCUS, code) ?? 'unspecified'}`);
}

export function getOvulationResultName(code: number): string {
  return t(`testResult.${nameOfCode(OVULATION_RESULT, code) ?? 'unclear'}`);
}

export function getPregnancyResultName(code: number): string {
  return t(`testResult.${nameOfCode(PREGNANCY_RESULT, code) ?? 'unclear'}`);
}

/** The name of a cycle or symptom code. `undefined` for a metric without values, such as spotting. */
export function getCycleValueName({
  metric,
  value,
}: Pick<Reading, 'metric' | 'value'>): string | undefined {
  switch (metric) {
    case 'menstrualFlow':
    case 'pregnancyBleeding':
      return getFlowName(value);
    case 'cervicalMucus':
      return getMucusName(value);
    case 'ovulationTest':
      return getOvulationResultName(value);
    case 'pregnancyTest':
      return getPregnancyResultName(value);
    default:
      return isSymptom(metric) ? getIntensityName(value) : undefined;
  }
}

export function getIntervalName(interval: StageInterval): string {
  return interval.kind === 'contraception'
    ? t(`method.${interval.method}`)
    : getStageName(interval.kind);
}

export function formatIntervalDates(
  {start, end}: StageInterval,
  format: Formatter,
): string {
  return end === undefined
    ? t('interval.since', {date: format.date(start, 'withYear')})
    : format.range({from: start, to: end}, 'withYear');
}

export interface PredictionText {
  title: string;
  body: string;
}

function describeEstimate(
  estimate: PeriodEstimate,
  format: Formatter,
): PredictionText {
  const range = format.range(estimate.window, 'short');
  if (estimate.isLate) {
    return {
      title: t('prediction.late'),
      body: t('prediction.lateBody', {range}),
    };
  }
  const certainty = t(
    estimate.isLessCertain ? 'prediction.lessCertain' : 'prediction.coverage',
  );
  return {
    title: t('prediction.next', {date: format.date(estimate.date)}),
    body: `${t('prediction.window', {range, count: estimate.cycleCount})} ${certainty}`,
  };
}

export function describePrediction(
  prediction: Prediction,
  format: Formatter,
): PredictionText {
  switch (prediction.status) {
    case 'estimated':
      return describeEstimate(prediction, format);
    case 'needsMoreCycles':
      return {
        title: t('prediction.needsMoreCycles'),
        body: t('prediction.needsMoreCyclesBody'),
      };
    case 'paused':
      return {
        title: t('prediction.paused'),
        body: t(`prediction.pausedBody.${prediction.reason}`),
      };
  }
}
