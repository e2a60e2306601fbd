import {textOf} from '../../../i18n';
import type {DayMap} from '../../../models/days';
import {MACRONUTRIENTS} from '../../../models/meal';
import type {ReportStat} from '../../../models/report';
import type {SleepDay} from '../../../models/sleep';
import {addDays} from '../../calendar/dates';
import {createMultiSeriesChart} from '../../charts/multiSeriesChart';
import {figureText} from '../../format/numbers';
import {
  computeRemainingCaffeine,
  DEFAULT_BEDTIME_MIN,
} from '../../nutrition/caffeine';
import {
  computeMeanClockMinute,
  getClockMinutes,
  MIN_TIMING_NIGHTS,
} from '../../sleep/timing';
import {mean, sum} from '../../stats';
import {createSeries, listCompleteDays, type DailyFigure} from '../dailyFigure';
import {createMeanHeadline} from '../headline';
import type {TimedValue} from '../readingReducers';
import {
  getChartOptions,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';

const NOON_MIN = 12 * 60;

const t = textOf('reports');

/** Grams a day, and each one's share of the energy of the three. `figures` are in the order of `MACRONUTRIENTS`. */
export function createMacronutrientSection(
  figures: readonly DailyFigure[],
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const nutrients = figures.flatMap((figure, index) => {
    const series = createSeries(figure, range);
    const completeDays = listCompleteDays(figure, scope);
    const basis =
      completeDays.length > 0 ? completeDays : [...series.days.values()];
    const grams = mean(basis.map(({value}) => value));
    const {kcalPerGram, color} = MACRONUTRIENTS[index];
    const headline = createMeanHeadline(figure, completeDays, scope);
    return grams ? [{series, color, headline, kcal: grams * kcalPerGram}] : [];
  });
  if (nutrients.length === 0) {
    return undefined;
  }
  const totalKcal = sum(nutrients.map(({kcal}) => kcal));
  const hasAll = nutrients.length === figures.length;
  const title = t('nutrition.macronutrients');
  const chart = createMultiSeriesChart(
    {
      ...getChartOptions(title, scope),
      series: nutrients.map(({series, color}) => ({
        label: series.name,
        color,
        days: series.days,
      })),
      measure: 'grams',
      style: 'stacked',
      runningDay: scope.today,
    },
    format,
  );
  const rows = nutrients.map(({series, color, headline, kcal}) => {
    const amount = figureText(headline.figure);
    const share = format.amount('percent', (100 * kcal) / totalKcal);
    const text = hasAll ? t('nutrition.energyShare', {amount, share}) : amount;
    return {label: series.name, color, share: kcal / totalKcal, text};
  });
  return {
    id: 'macronutrients',
    title,
    aside: nutrients[0].headline.caption,
    blocks: [
      {kind: 'chart', chart},
      {kind: 'breakdown', rows: rows.reverse()},
    ],
    series: nutrients.map(({series}) => series),
  };
}

/** The mean over the days with caffeine whose mean bedtime has passed. */
export function createBedtimeCaffeineStat(
  doseDays: DayMap<TimedValue[]>,
  nights: readonly SleepDay[],
  {range, now, format}: ReportScope,
): ReportStat | undefined {
  const {calendar} = format;
  const bedtimes = getClockMinutes(nights, 'start', calendar);
  const meanBedtime =
    bedtimes.length < MIN_TIMING_NIGHTS
      ? undefined
      : computeMeanClockMinute(bedtimes);
  const bedtimeMin = meanBedtime ?? DEFAULT_BEDTIME_MIN;
  const amounts = [...selectDays(doseDays, range).keys()].flatMap(date => {
    const bedDate = bedtimeMin < NOON_MIN ? addDays(date, 1) : date;
    const bedtime = calendar.instantAt(bedDate, bedtimeMin);
    const doses = [addDays(bedDate, -1), bedDate].flatMap(
      day => doseDays.get(day) ?? [],
    );
    return bedtime > now ? [] : [computeRemainingCaffeine(doses, bedtime)];
  });
  const {value, unit} = format.figure('milligrams', mean(amounts));
  return amounts.length === 0
    ? undefined
    : {
        label: t('nutrition.caffeineLeft'),
        figure: {value: t('nutrition.about', {value}), unit},
        note: t('nutrition.caffeineAt', {time: format.clock(bedtimeMin)}),
      };
}
