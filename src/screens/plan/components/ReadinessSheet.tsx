import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {FigureText} from '../../../components/Figures';
import {getMetricIcon} from '../../../components/metricIcons';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useInputReadState} from '../../../hooks/plan';
import {
  getFactorDirection,
  READINESS_MEASURES,
} from '../../../lib/plan/readinessText';
import {
  READINESS_INPUTS,
  type Readiness,
  type ReadinessFactor,
  type ReadinessInput,
} from '../../../lib/readiness/readiness';
import {METRICS} from '../../../models/catalogue';
import {ReadinessSummary} from './ReadinessSummary';

interface FactorRowProps {
  input: ReadinessInput;
  factor: ReadinessFactor | undefined;
  /** iOS cannot say which type was denied, so its hint appears only once, under this row. */
  isLastMissing: boolean;
}

function FactorRow({
  input,
  factor,
  isLastMissing,
}: FactorRowProps): ReactElement {
  const {t} = useTranslation('plan');
  const format = useFormat();
  const readState = useInputReadState(input).data;
  const measure = READINESS_MEASURES[input];
  const comparison =
    factor &&
    t(`readiness.comparison.${getFactorDirection(factor)}`, {
      usual: format.amount(measure, factor.usual),
    });
  return (
    <>
      <Row
        icon={getMetricIcon(input)}
        color={METRICS[input].tone}
        title={t(`readiness.input.${input}`)}
        subtitle={comparison ?? t('readiness.missingInput')}
        trailing={
          <FigureText
            size="cardTitle"
            figure={format.figure(measure, factor?.value)}
          />
        }
      />
      {!factor && readState && (
        <AccessNote state={readState} kind={input} isEmpty={isLastMissing} />
      )}
    </>
  );
}

interface Props {
  readiness: Readiness;
  onClose(): void;
}

export function ReadinessSheet({readiness, onClose}: Props): ReactElement {
  const {t} = useTranslation('plan');
  const rows = READINESS_INPUTS.map(input => ({
    input,
    factor: readiness.factors.find(factor => factor.input === input),
  }));
  const lastMissing = rows.filter(({factor}) => !factor).pop();
  return (
    <Sheet title={t('readiness.title')} onClose={onClose}>
      <ReadinessSummary readiness={readiness} />
      <View>
        {rows.map(row => (
          <FactorRow
            key={row.input}
            {...row}
            isLastMissing={row === lastMissing}
          />
        ))}
      </View>
      <Text variant="small">{t('readiness.method')}</Text>
    </Sheet>
  );
}
