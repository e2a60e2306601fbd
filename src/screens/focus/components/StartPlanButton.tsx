import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/Sheet';
import {useStartPlan} from '../../../hooks/focus';
import {awaitsBodyDetails, type PlanDraft} from '../../../lib/focus/planDraft';

interface Props {
  label: string;
  /** Absent while the plan loads. */
  draft?: PlanDraft;
  onStarted?(): void;
}

/** Asks first if a weight goal would be left out only for lack of details. */
export function StartPlanButton({
  label,
  draft,
  onStarted,
}: Props): ReactElement {
  const {t} = useTranslation('focus');
  const start = useStartPlan();
  const [isConfirming, setIsConfirming] = useState(false);

  function startDraft(): void {
    setIsConfirming(false);
    if (draft) {
      start.mutate(draft, {onSuccess: onStarted});
    }
  }

  return (
    <>
      <Button
        label={label}
        disabled={!draft}
        busy={start.isPending}
        onPress={
          draft && awaitsBodyDetails(draft)
            ? () => setIsConfirming(true)
            : startDraft
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('plan.withoutWeight.title')}
          body={t('plan.withoutWeight.body')}
          confirmLabel={t('plan.withoutWeight.confirm')}
          onConfirm={startDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
