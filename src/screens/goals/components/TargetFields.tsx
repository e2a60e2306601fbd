import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from '../../../components/AccessNote';
import {Field} from '../../../components/forms/Field';
import {AmountField} from '../../../components/forms/TextField';
import {Text} from '../../../components/Text';
import type {GoalDraft, GoalEdits} from '../../../lib/goals/goalDraft';
import {findWeightGoalBan, type GoalFit} from '../../../lib/goals/goalFit';
import {isCompleteProfile} from '../../../lib/goals/weightTarget';
import {METRICS} from '../../../models/catalogue';
import {BodyDetailsForm} from './BodyDetailsForm';
import {EffortPicker} from './EffortPicker';
import {EvidenceView} from './EvidenceView';

interface Props {
  fit: GoalFit;
  draft: GoalDraft;
  hint?: string;
  showsError: boolean;
  onEdit(edits: GoalEdits): void;
}

export function TargetFields({
  fit,
  draft,
  hint,
  showsError,
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation('goals');
  const {text, fittedText, effort, target, error} = draft;
  const ban = fit.metric === 'weight' ? findWeightGoalBan(fit.body) : undefined;
  if (ban !== undefined) {
    return <Text color="muted">{ban}</Text>;
  }
  if (fit.metric === 'weight' && !isCompleteProfile(fit.body)) {
    return <BodyDetailsForm body={fit.body} />;
  }
  // The evidence projects from today, so it would misstate a stage that began earlier.
  const continuesWeightStage = fit.metric === 'weight' && draft.keepsTarget;
  return (
    <>
      <AmountField
        measure={METRICS[fit.metric].measure}
        label={t(
          fit.metric === 'weight' || fit.metric === 'sleep'
            ? `form.target_${fit.metric}`
            : 'form.target',
        )}
        value={text}
        onChangeText={typed => onEdit({text: typed})}
        hint={hint}
        error={showsError ? error : undefined}
      />
      {fittedText !== undefined && text !== fittedText && (
        <Note
          icon={Sparkles}
          link={t('form.useFit')}
          onPress={() => onEdit({text: fittedText})}
        />
      )}
      {fit.metric === 'weight' && (
        <Field label={t('weight.pace')}>
          <EffortPicker
            value={effort}
            onChange={chosen => onEdit({effort: chosen})}
          />
        </Field>
      )}
      {target && !continuesWeightStage && (
        <EvidenceView fit={fit} target={target} />
      )}
    </>
  );
}
