import {textOf} from '../../i18n';
import type {DataKind} from '../../models/catalogue';
import type {Sport} from '../../models/sport';
import {memoize} from '../memoize';

const t = textOf('metrics');

export const metricName = memoize((kind: DataKind): string =>
  t(`name.${kind}`),
);

export const sportName = memoize((sport: Sport): string => t(`sport.${sport}`));
