import type {EntryKind} from '../../models/entryKind';
import type {FocusId} from '../../models/focus';
import type {LifeStageId} from '../../models/lifeStage';
import type {ReportId} from '../../models/report';
import {unique} from '../collections';

/** The report that each tile's entries appear in. Tiles of one report keep this order. */
const TILE_REPORTS = {
  water: 'nutrition',
  caffeine: 'nutrition',
  alcohol: 'nutrition',
  pressure: 'vitals',
  glucose: 'vitals',
  temperature: 'vitals',
  symptom: 'vitals',
  mood: 'vitals',
  weight: 'body',
  sleep: 'sleep',
  exercise: 'activity',
  dose: 'medication',
  period: 'cycle',
} satisfies Partial<Record<EntryKind | 'period', ReportId>>;

export type TileId = keyof typeof TILE_REPORTS;
export const TILE_IDS = Object.keys(TILE_REPORTS) as TileId[];

/** Tiles that log a focus's own measures precede the report order. */
const LEAD_TILES: Record<FocusId, TileId[]> = {
  loseWeight: ['weight'],
  sleep: ['sleep', 'caffeine'],
  sport: ['exercise'],
  heart: ['pressure'],
  glucose: ['glucose'],
  stress: ['mood'],
  womensHealth: ['period', 'symptom', 'mood'],
  fitness: ['exercise'],
};

export function expectsPeriods(stage: LifeStageId): boolean {
  return stage !== 'pregnancy' && stage !== 'menopause';
}

export function orderTiles(
  focus: FocusId,
  reportOrder: readonly ReportId[],
  stage: LifeStageId = 'cycling',
): TileId[] {
  const ids = unique([
    ...LEAD_TILES[focus],
    ...reportOrder.flatMap(report =>
      TILE_IDS.filter(id => TILE_REPORTS[id] === report),
    ),
  ]);
  return expectsPeriods(stage)
    ? ids
    : [...ids.filter(id => id !== 'period'), 'period'];
}
