import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {Badge} from '../../../components/Chip';
import type {Change} from '../../../models/report';

export const CHANGE_ICONS = {up: TrendingUp, down: TrendingDown, flat: Equal};

/** One colour for both directions, as neither is good or bad in itself. */
export function ChangeBadge({change}: {change: Change}): ReactElement {
  return <Badge icon={CHANGE_ICONS[change.direction]} label={change.text} />;
}
