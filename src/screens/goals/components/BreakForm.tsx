import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DateField} from '../../../components/forms/DateField';
import {Field} from '../../../components/forms/Field';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {Segmented} from '../../../components/Segmented';
import {UnsavedGuard, useLeave} from '../../../components/UnsavedGuard';
import {useToday} from '../../../contexts/CoreContext';
import {useChangeBreak} from '../../../hooks/goals';
import {dayCount} from '../../../lib/calendar/ranges';
import {
  endBreakEarly,
  getBreakRange,
  getBreakState,
  validateBreakDates,
} from '../../../lib/goals/breaks';
import {BREAK_REASONS, type Break} from '../../../models/break';
import {BREAK_ICONS} from './breakIcons';

type BreakFields = Omit<Break, 'id'>;

interface Props extends Partial<Pick<Break, 'start' | 'reason'>> {
  stored?: Break;
}

export function BreakForm({stored, ...prefilled}: Props): ReactElement {
  const {t} = useTranslation('goals');
  const today = useToday();
  const leave = useLeave();
  const change = useChangeBreak(stored);
  const [edits, setEdits] = useState<Partial<BreakFields>>();
  const editFields = (changes: Partial<BreakFields>): void =>
    setEdits({...edits, ...changes});

  // Until an end date is chosen, it follows the start date.
  const {
    start = today,
    end = start,
    reason = 'away',
  } = {...prefilled, ...stored, ...edits};
  const fields: BreakFields = {start, end, reason};
  const error = validateBreakDates(fields);

  function commitChange(
    item: BreakFields | undefined,
    confirmation: string,
  ): void {
    change.mutate({item, confirmation}, {onSuccess: leave});
  }

  const saveButton = (
    <Button
      label={t('break.save')}
      busy={change.isPending}
      onPress={() =>
        error === undefined && commitChange(fields, t('break.saved'))
      }
    />
  );
  return (
    <Screen title={t(stored ? 'break.edit' : 'break.add')} footer={saveButton}>
      <UnsavedGuard when={edits !== undefined} />
      <Card padding="rows">
        <Row
          icon={BREAK_ICONS[reason]}
          title={
            error === undefined
              ? t('break.length', {count: dayCount(getBreakRange(fields))})
              : t('break.title')
          }
          subtitle={t('break.explanation')}
        />
      </Card>
      <Card>
        <Field label={t('break.reasonLabel')}>
          <Segmented
            label={t('break.reasonLabel')}
            segments={BREAK_REASONS.map(value => ({
              value,
              label: t(`break.reason.${value}`),
            }))}
            value={reason}
            onChange={value => editFields({reason: value})}
          />
        </Field>
        <DateField
          label={t('break.start')}
          value={start}
          onChange={date => editFields({start: date})}
        />
        <DateField
          label={t('break.end')}
          value={end}
          onChange={date => editFields({end: date})}
          hint={t('break.pastHint')}
          error={error}
        />
      </Card>
      {stored && getBreakState(stored, today) === 'active' && (
        <Button
          look="card"
          label={t('break.endNow')}
          onPress={() =>
            commitChange(endBreakEarly(stored, today), t('break.ended'))
          }
        />
      )}
      {stored && (
        <Button
          look="danger"
          label={t('break.delete')}
          onPress={() => commitChange(undefined, t('break.deleted'))}
        />
      )}
    </Screen>
  );
}
