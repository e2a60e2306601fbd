import {textOf} from '../../i18n';
import type {Sample} from '../../models/sample';
import {memoize} from '../memoize';

const describeTypedSource = memoize((source: string): string =>
  textOf('reports')('source.typed', {source}),
);

/** The app or device behind a sample, marked if the value was typed in. */
export function describeSource({
  source,
  sourceKind,
}: Pick<Sample, 'source' | 'sourceKind'>): string {
  return sourceKind === 'user' ? describeTypedSource(source) : source;
}
