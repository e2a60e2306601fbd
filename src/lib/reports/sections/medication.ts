import {textOf} from '../../../i18n';
import type {DayMap} from '../../../models/days';
import type {CalendarDay, ReportSeries} from '../../../models/report';
import {createMultiSeriesChart} from '../../charts/multiSeriesChart';
import {groupBy, mapValues} from '../../collections';
import {metricName} from '../../health/names';
import {sum} from '../../stats';
import {describeChange, explainChange, isComparable} from '../comparison';
import {createRatioFigure, createStatBlocks} from '../statBlocks';
import {getPreviousRange} from '../periods';
import type {DoseTally, MedicineTally} from '../readingReducers';
import {
  getChartOptions,
  getLastDate,
  pluckDays,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';

type DoseDays = DayMap<MedicineTally[]>;

interface DoseSummary extends DoseTally {
  count: number;
  takenPercent: number;
}

const t = textOf('reports');

function summariseDoses(tallies: readonly DoseTally[]): DoseSummary {
  const takenCount = sum(tallies.map(tally => tally.takenCount));
  const skippedCount = sum(tallies.map(tally => tally.skippedCount));
  const count = takenCount + skippedCount;
  return {
    takenCount,
    skippedCount,
    count,
    takenPercent: (100 * takenCount) / count,
  };
}

function describeDoses(
  {takenCount, count}: DoseSummary,
  {format}: ReportScope,
): string {
  return t('medication.takenOf', {
    taken: format.number(takenCount),
    total: format.number(count),
    count,
  });
}

function createDoseSeries(
  id: string,
  name: string,
  days: DayMap,
): ReportSeries {
  return {id, name, days, measure: 'count', isTotal: true, isSummed: true};
}

export function createDosesSection(
  allDays: DoseDays,
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const days = mapValues(selectDays(allDays, range), summariseDoses);
  const lastDate = getLastDate(days);
  if (!lastDate) {
    return undefined;
  }
  const doses = summariseDoses([...days.values()]);
  const previous = summariseDoses(
    [...selectDays(allDays, getPreviousRange(range)).values()].flat(),
  );
  const change = isComparable(doses.count, previous.count)
    ? describeChange(
        doses.takenPercent - previous.takenPercent,
        'percent',
        format,
      )
    : undefined;
  const title = t('medication.doses');
  const taken = pluckDays(days, day => day.takenCount);
  const skipped = pluckDays(days, day => day.skippedCount);
  const stacks = [
    {label: t('medication.taken'), color: 'medication', days: taken},
    {
      label: t('medication.skipped'),
      color: 'muted',
      opacity: 0.4,
      days: skipped,
    },
  ] as const;
  const chart = createMultiSeriesChart(
    {
      ...getChartOptions(title, scope),
      series: stacks,
      measure: 'count',
      style: 'stacked',
      aggregation: 'total',
    },
    format,
  );
  const fullDayCount = [...days.values()].filter(
    day => day.skippedCount === 0,
  ).length;
  const summary = describeDoses(doses, scope);
  return {
    id: 'doses',
    title,
    headline: {
      figure: format.figure('percent', doses.takenPercent),
      caption: summary,
      change,
    },
    summary,
    leadSentence: explainChange(change, range),
    blocks: [
      {
        kind: 'chart',
        chart,
        legend: stacks.map(({days: _days, ...item}) => item),
      },
      ...createStatBlocks([
        {
          label: t('medication.taken'),
          figure: format.figure('count', doses.takenCount),
        },
        {
          label: t('medication.skipped'),
          figure: format.figure('count', doses.skippedCount),
        },
        {
          label: t('medication.fullDays'),
          figure: createRatioFigure(fullDayCount, days.size, scope),
        },
      ]),
      {kind: 'note', text: t('medication.note')},
    ],
    readings: {kind: 'medicationDose', date: lastDate},
    series: [
      createDoseSeries('medicationDose', metricName('medicationDose'), taken),
      createDoseSeries('skippedDoses', t('medication.dosesSkipped'), skipped),
    ],
  };
}

/** Names that differ only in case or outer spaces are one medicine. */
export function createMedicinesSection(
  allDays: DoseDays,
  scope: ReportScope,
): SectionResult | undefined {
  const tallies = [...selectDays(allDays, scope.range).values()].flat();
  const rows = [
    ...groupBy(tallies, ({name}) => name.trim().toLowerCase()).values(),
  ]
    .map(group => ({label: group[0].name, doses: summariseDoses(group)}))
    .sort((a, b) => b.doses.count - a.doses.count)
    .map(({label, doses}) => ({
      label,
      color: 'medication' as const,
      share: doses.takenPercent / 100,
      text: describeDoses(doses, scope),
    }));
  return rows.length === 0
    ? undefined
    : {
        id: 'medicines',
        title: t('medication.byMedicine'),
        blocks: [{kind: 'breakdown', rows}],
      };
}

function getDayLevel({
  takenCount,
  skippedCount,
}: DoseTally): CalendarDay['level'] {
  if (skippedCount === 0) {
    return 'full';
  }
  return takenCount === 0 ? 'none' : 'partial';
}

export function createDoseCalendarSection(
  allDays: DoseDays,
  scope: ReportScope,
): SectionResult | undefined {
  const days = mapValues(selectDays(allDays, scope.range), tallies => ({
    level: getDayLevel(summariseDoses(tallies)),
  }));
  return days.size === 0
    ? undefined
    : {
        id: 'calendar',
        title: t('medication.calendar'),
        blocks: [{kind: 'calendar', days}],
      };
}
