import Archive from 'lucide-react-native/icons/archive';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import {listPlanChanges} from '../../../lib/focus/planChanges';
import type {PlanDraft} from '../../../lib/focus/planDraft';

const CHANGE_ICONS = {
  kept: {icon: Flame, color: 'accent'},
  added: {icon: Plus, color: 'good'},
  retired: {icon: Archive, color: 'muted'},
  own: {icon: User, color: 'accent'},
} as const;

export function PlanChangesCard({draft}: {draft: PlanDraft}): ReactElement {
  const {t} = useTranslation('focus');
  return (
    <Card padding="rows">
      {listPlanChanges(draft, useFormat()).map(({kind, lines}) => (
        <Row
          key={kind}
          {...CHANGE_ICONS[kind]}
          title={t(`changes.${kind}`, {count: lines.length})}
          subtitle={lines.join('\n')}
        />
      ))}
    </Card>
  );
}
