import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import {getIntervalName} from '../../../lib/cycle/cycleText';
import {
  getLifeStageOn,
  isHormonalContraception,
} from '../../../lib/cycle/lifeStage';
import type {StageInterval} from '../../../models/lifeStage';
import type {LocalDate} from '../../../models/time';
import {IntervalSheet} from './IntervalSheet';
import {STAGE_ICONS} from './stageIcons';

interface Props {
  intervals: readonly StageInterval[];
  date: LocalDate;
}

/** Shows and edits the contraception in use on `date`. */
export function ContraceptionRow({intervals, date}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const {contraception} = getLifeStageOn(intervals, date);

  function describeContraception(): string {
    if (!contraception) {
      return t('actions.contraceptionHint');
    }
    return isHormonalContraception(contraception) === undefined
      ? t('interval.hormonesPrompt')
      : t('interval.namedSince', {
          name: getIntervalName(contraception),
          date: format.date(contraception.start, 'withYear'),
        });
  }

  return (
    <>
      <Row
        {...STAGE_ICONS.contraception}
        title={t('stage.contraception')}
        subtitle={describeContraception()}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <IntervalSheet
          getInitial={id =>
            contraception ?? {
              id,
              kind: 'contraception',
              method: 'oral',
              start: date,
            }
          }
          intervals={intervals}
          switchDate={date}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
