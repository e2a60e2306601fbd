import {textOf} from '../../../i18n';
import type {DocumentBlock, DocumentTable} from '../../../models/document';
import type {ReportSeries} from '../../../models/report';
import type {Formatter} from '../../format/formatter';
import {figureText, NO_VALUE, unitLabel} from '../../format/numbers';
import {shownUnit, toUnit} from '../../format/units';
import {appendUnit} from '../values';

type ValueType = ReportSeries['measure'];

const t = textOf('documents');

/** `6 h 21` and `5 ft 9`: the unit stands in each cell instead of the header. */
function hasCompoundUnit(type: ValueType): type is 'duration' | 'height' {
  return type === 'duration' || type === 'height';
}

export function createValueColumn(
  name: string,
  type: ValueType,
  format: Formatter,
): DocumentTable['columns'][number] {
  const unit =
    type === 'clock' || hasCompoundUnit(type)
      ? ''
      : unitLabel(shownUnit(type, format.units).id);
  return {label: appendUnit(name, unit), align: 'end'};
}

export function formatValue(
  type: ValueType,
  value: number | undefined,
  format: Formatter,
): string {
  if (value === undefined) {
    return NO_VALUE;
  }
  if (type === 'clock') {
    return format.clock(value);
  }
  if (hasCompoundUnit(type)) {
    const figure = format.figure(type, value);
    return figure.value.includes(' ') ? figure.value : figureText(figure);
  }
  const unit = shownUnit(type, format.units);
  return format.number(toUnit(value, unit), unit.decimals);
}

/** A heading and its table, or nothing if the table has no rows. */
export function createTableBlocks(
  text: string,
  table: DocumentTable,
  aside?: string,
): DocumentBlock[] {
  return table.rows.length === 0
    ? []
    : [
        {kind: 'heading', text, aside},
        {
          kind: 'table',
          ...table,
          continuationTitle: t('table.continued', {title: text}),
        },
      ];
}
