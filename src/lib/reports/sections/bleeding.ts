import {textOf} from '../../../i18n';
import {FLOW} from '../../../models/categories';
import type {DayMap} from '../../../models/days';
import type {ReportBlock} from '../../../models/report';
import {sortedByKey} from '../../collections';
import {getFlowName} from '../../cycle/cycleText';
import {metricName} from '../../health/names';
import type {HelpTopic} from '../../help/helpRules';
import type {PeriodGap} from '../../menopause/menopause';
import {createAdviceBlock} from '../advice';
import {createStatBlocks} from '../statBlocks';
import {
  getLastDate,
  selectDays,
  type ReportScope,
  type SectionResult,
} from '../scope';
import {createDaysFigure} from './cycles';
import {createOccurrenceGrid} from './occurrenceGrid';

export interface BleedingInput {
  /** Values are `FLOW` codes above `none`. */
  flowDays: DayMap;
  spottingDays: DayMap;
  gap?: PeriodGap;
  /** Set when bleeding in the range should be checked. */
  helpTopic?: HelpTopic;
}

const t = textOf('reports');

export function createBleedingSection(
  {flowDays, spottingDays, gap, helpTopic}: BleedingInput,
  scope: ReportScope,
): SectionResult | undefined {
  const {range, format} = scope;
  const flow = selectDays(flowDays, range);
  const spotting = selectDays(spottingDays, range);
  const lastDate = getLastDate(sortedByKey([...flow, ...spotting]));
  if (!lastDate && !gap) {
    return undefined;
  }
  const title = t('bleeding.title');
  const rows = [
    {name: t('bleeding.flow'), days: flow, describeLevel: getFlowName},
    {name: metricName('spotting'), days: spotting},
  ].filter(({days}) => days.size > 0);
  const shadeLabels = [FLOW.light, FLOW.medium, FLOW.heavy].map(getFlowName);
  const definition: ReportBlock = {
    kind: 'sentence',
    text: t('bleeding.definition'),
  };
  return {
    id: 'bleeding',
    title,
    summary:
      lastDate || !gap
        ? t('bleeding.summary', {
            count: new Set([...flow.keys(), ...spotting.keys()]).size,
          })
        : t('bleeding.lastOn', {
            date: format.date(gap.lastFlowDate, 'withYear'),
          }),
    blocks: [
      ...(lastDate
        ? [createOccurrenceGrid({name: title, rows, shadeLabels}, scope)]
        : []),
      ...createStatBlocks([
        {
          label: t('bleeding.flowLogged'),
          figure: createDaysFigure(flow.size, scope),
        },
        {
          label: t('bleeding.spottingLogged'),
          figure: createDaysFigure(spotting.size, scope),
        },
        gap && {
          label: t('bleeding.since'),
          figure: {
            value: format.number(gap.monthCount),
            unit: t('unit.month', {count: gap.monthCount}),
          },
          note: format.date(gap.lastFlowDate, 'withYear'),
        },
      ]),
      ...(helpTopic ? [createAdviceBlock(helpTopic)] : []),
      ...(gap?.meetsDefinition ? [definition] : []),
    ],
    readings: lastDate ? {kind: 'menstrualFlow', date: lastDate} : undefined,
    series: [
      {
        id: 'menstrualFlow',
        name: t('bleeding.flowScale'),
        measure: 'code',
        isTotal: false,
        days: flow,
      },
      {
        id: 'spotting',
        name: metricName('spotting'),
        measure: 'count',
        isTotal: true,
        isSummed: true,
        days: spotting,
      },
    ],
  };
}
