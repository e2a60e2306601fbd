import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {FigureText, StatGrid, type Stat} from '../../../components/Figures';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {useRecoveryHours} from '../../../hooks/workouts';
import {figureText} from '../../../lib/format/numbers';
import type {WorkoutAnalysis} from '../../../lib/workouts/analysis';
import {listLoadFigures} from '../../../lib/workouts/figures';
import {formatSpeed} from '../../../lib/workouts/units';

interface Props {
  analysis: WorkoutAnalysis;
}

function FigureRows({figures}: {figures: readonly Stat[]}): ReactElement[] {
  return figures.map(({label, figure, note}, index) => (
    <View
      key={label}
      accessible
      className={`flex-row flex-wrap items-center justify-end gap-x-3 border-line py-2.5 ${index > 0 ? 'border-t' : ''}`}>
      <View className="shrink grow">
        <Text>{label}</Text>
        {note !== undefined && <Text variant="small">{note}</Text>}
      </View>
      <View className="shrink">
        <FigureText figure={figure} size="cardTitle" />
      </View>
    </View>
  ));
}

export function FiguresCard({
  title,
  figures,
}: {
  title: string;
  figures: readonly Stat[];
}): ReactElement | null {
  return figures.length === 0 ? null : (
    <Card title={title} padding="rows">
      <FigureRows figures={figures} />
    </Card>
  );
}

export function LoadCard({analysis}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const recoveryHours = useRecoveryHours(analysis.workout);
  return (
    <Card title={t('load.title')} padding="rows">
      <View aria-busy={recoveryHours.state === 'loading'}>
        <FigureRows
          figures={listLoadFigures(analysis, format, recoveryHours.data)}
        />
      </View>
      <Text variant="small" className="pb-2.5">
        {t(
          analysis.workout.load.isEstimated
            ? 'load.estimatedExplanation'
            : 'load.explanation',
        )}
      </Text>
    </Card>
  );
}

export function BestEffortsCard({
  analysis: {workout, bestEfforts},
}: Props): ReactElement {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  const figures = bestEfforts.map(({id, distanceM, elapsedS}) => ({
    label: t(`efforts.${id}`),
    figure: {value: format.stopwatch(elapsedS), unit: ''},
    note: figureText(formatSpeed(distanceM / elapsedS, workout, format)),
  }));
  return <FiguresCard title={t('efforts.title')} figures={figures} />;
}

export function StrokesCard({
  analysis: {workout, strokes},
}: Props): ReactElement | null {
  const {t} = useTranslation('workouts');
  const format = useFormat();
  return strokes.length === 0 ? null : (
    <Card title={t('swim.title')}>
      {strokes.map(
        ({stroke, lengthCount, speedMps, strokesPerLength, swolf}) => (
          <View key={stroke ?? 'unknown'} className="gap-1">
            <Text variant="smallLabel">
              {`${t(`swim.strokeName.${stroke ?? 'unknown'}`)} · ${t('swim.lengthCount', {count: lengthCount})}`}
            </Text>
            <StatGrid
              stats={[
                {label: t('swim.swolf'), figure: format.figure('count', swolf)},
                {
                  label: t('swim.strokesPerLength'),
                  figure: format.figure('count', strokesPerLength, 1),
                },
                {
                  label: t('figure.pace'),
                  figure: formatSpeed(speedMps, workout, format),
                },
              ]}
            />
          </View>
        ),
      )}
      <Text variant="small">{t('swim.swolfExplanation')}</Text>
    </Card>
  );
}
