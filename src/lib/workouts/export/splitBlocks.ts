import {textOf} from '../../../i18n';
import type {DocumentBlock} from '../../../models/document';
import {PAPER_THEME} from '../../../themes/theme';
import {chunk} from '../../collections';
import {
  drawRectangle,
  drawText,
  translateMarkup,
} from '../../documents/drawing';
import type {TextStyle} from '../../documents/text';
import type {Formatter} from '../../format/formatter';
import type {WorkoutAnalysis} from '../analysis';
import {describeSplitUnit, listSplitRows, type SplitRow} from '../splitRows';

const ROW_HEIGHT = 22;
const COLUMN_GAP = 40;
const LABEL_WIDTH = 34;
const VALUE_WIDTH = 62;
const MAX_SINGLE_COLUMN_ROWS = 12;
/** A block cannot break across pages, so each must fit on one. */
const MAX_ROWS_PER_BLOCK = 70;
const MUTED_STYLE: TextStyle = {size: 12, color: 'muted'};

const {colors} = PAPER_THEME;
const t = textOf('workouts');

type ExtraColumn = 'heartRate' | 'altitudeChange';

function drawSplitRow(
  row: SplitRow,
  extraColumns: readonly ExtraColumn[],
  width: number,
): string {
  const y = 11;
  const speedX = width - extraColumns.length * VALUE_WIDTH;
  const bar = {
    x: LABEL_WIDTH,
    y: 2,
    height: 10,
    width: speedX - VALUE_WIDTH - LABEL_WIDTH + 10,
  };
  return [
    drawText(row.label, {x: 0, y}, MUTED_STYLE),
    drawRectangle(bar, colors.inset, {radius: 5}),
    drawRectangle({...bar, width: bar.width * row.fraction}, colors.workout, {
      radius: 5,
      opacity: row.isFastest ? 1 : 0.6,
    }),
    drawText(
      row.speed.value,
      {x: speedX, y},
      {size: 13, weight: row.isFastest ? 'semibold' : 'regular'},
      'end',
    ),
    ...extraColumns.map((column, index) =>
      drawText(
        row[column] ?? '',
        {x: speedX + (index + 1) * VALUE_WIDTH, y},
        MUTED_STYLE,
        'end',
      ),
    ),
  ].join('');
}

/** `isTrimmed` leaves out the remainder and altitude changes, which would reveal the exact distance and the start's altitude. */
export function createSplitSection(
  analysis: WorkoutAnalysis,
  width: number,
  format: Formatter,
  isTrimmed: boolean,
): DocumentBlock[] {
  const splits = isTrimmed
    ? analysis.splits
        .filter(split => split.isWhole)
        .map(split => ({...split, altitudeChangeM: undefined}))
    : analysis.splits;
  const rows = listSplitRows({workout: analysis.workout, splits}, format);
  if (rows.length === 0) {
    return [];
  }
  const extraColumns = (['heartRate', 'altitudeChange'] as const).filter(
    column => rows.some(row => row[column] !== undefined),
  );
  const columnCount = rows.length > MAX_SINGLE_COLUMN_ROWS ? 2 : 1;
  const columnPitch = (width + COLUMN_GAP) / columnCount;
  const blocks = chunk(rows, MAX_ROWS_PER_BLOCK).map(
    (blockRows): DocumentBlock => {
      const rowCount = Math.ceil(blockRows.length / columnCount);
      const markups = blockRows.map((row, index) =>
        translateMarkup(
          drawSplitRow(row, extraColumns, columnPitch - COLUMN_GAP),
          {
            x: Math.floor(index / rowCount) * columnPitch,
            y: (index % rowCount) * ROW_HEIGHT,
          },
        ),
      );
      return {
        kind: 'svg',
        height: rowCount * ROW_HEIGHT - 8,
        markup: markups.join(''),
      };
    },
  );
  return [
    {
      kind: 'heading',
      text: t('splits.title'),
      aside: describeSplitUnit(analysis, format),
    },
    ...blocks,
  ];
}
