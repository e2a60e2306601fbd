import Feather from 'lucide-react-native/icons/feather';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useFormat} from '../../../contexts/CoreContext';
import {useEditWeek} from '../../../hooks/plan';
import {getEasierMinutes} from '../../../lib/plan/prescription';
import type {SessionInWeek} from '../../../lib/plan/schedule';
import {canMakeEasier, setSessionEasier} from '../../../lib/plan/sessionEdits';

interface Props {
  planId: string;
  item: SessionInWeek;
}

/** Makes a session easier, or restores one. Nothing if neither is possible. */
export function EasierButton({planId, item}: Props): ReactElement | null {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const editWeek = useEditWeek(planId);
  const {week, session} = item;
  const canRestore = session.reduction === 'byUser' && session.state !== 'done';
  if (!canRestore && !canMakeEasier(session)) {
    return null;
  }
  const duration = format.amount('minutes', getEasierMinutes(session));
  return (
    <Button
      compact
      look="tinted"
      icon={canRestore ? undefined : Feather}
      label={canRestore ? t('edit.restore') : t('edit.makeEasier', {duration})}
      busy={editWeek.isPending}
      onPress={() =>
        editWeek.mutate({
          week,
          edits: setSessionEasier(item, !canRestore),
          toastText: t(canRestore ? 'edit.restored' : 'edit.madeEasier'),
        })
      }
    />
  );
}
