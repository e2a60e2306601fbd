import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {TextField} from '../../../components/forms/TextField';
import {useFormat} from '../../../contexts/CoreContext';
import {useAnalyzeText, useUpdateDraft} from '../../../hooks/meals';
import {MAX_MEAL_TEXT_LENGTH, type MealAnalysis} from '../../../models/meal';
import {ConsentNote} from './ConsentNote';
import {InputFrame, type InputProps} from './InputFrame';

const AUTOSAVE_DELAY_MS = 400;

export function DescriptionInput(props: InputProps): ReactElement {
  const {t} = useTranslation('meals');
  const format = useFormat();
  const analysis = useAnalyzeText();
  const {mutate: updateDraft} = useUpdateDraft();
  const [text, setText] = useState(props.draft.text);
  const [isSubmitted, setSubmitted] = useState(false);
  // The timer outlives the screen, so text that is typed just before leaving is saved too.
  const autosaveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const {length} = text.trim();

  function changeText(newText: string): void {
    setText(newText);
    setSubmitted(false);
    clearTimeout(autosaveTimer.current);
    autosaveTimer.current = setTimeout(
      () => updateDraft(() => ({text: newText})),
      AUTOSAVE_DELAY_MS,
    );
  }

  function startAnalysis(): Promise<MealAnalysis> | undefined {
    setSubmitted(true);
    if (length === 0 || length > MAX_MEAL_TEXT_LENGTH) {
      return undefined;
    }
    clearTimeout(autosaveTimer.current);
    return analysis.mutateAsync(text);
  }

  function getError(): string | undefined {
    if (length > MAX_MEAL_TEXT_LENGTH) {
      return t('input.tooLong', {
        max: format.number(MAX_MEAL_TEXT_LENGTH),
        length: format.number(length),
      });
    }
    if (isSubmitted && length === 0) {
      return t('input.empty');
    }
    return isSubmitted && analysis.data?.items.length === 0
      ? t('input.noFood')
      : undefined;
  }

  return (
    <InputFrame
      {...props}
      mode="text"
      request={analysis}
      startAnalysis={startAnalysis}>
      <Card>
        <TextField
          multiline
          autoFocus
          label={t('input.label')}
          placeholder={t('input.placeholder')}
          hint={t('input.hint')}
          error={getError()}
          value={text}
          onChangeText={changeText}
        />
        <ConsentNote text={t('input.consent.text')} />
      </Card>
    </InputFrame>
  );
}
