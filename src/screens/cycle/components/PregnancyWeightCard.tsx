import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {Legend} from '../../../components/charts/Legend';
import {StatGrid} from '../../../components/Figures';
import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {usePregnancyWeight} from '../../../hooks/pregnancy';
import {describeGainGuide} from '../../../lib/pregnancy/pregnancyText';
import {
  createPregnancyWeightChart,
  GUIDE_PAINT,
} from '../../../lib/pregnancy/weightChart';
import {
  computeGainBandKg,
  type PregnancyWeight,
} from '../../../lib/pregnancy/weightGain';
import type {PregnancyProgress} from '../../../models/lifeStage';
import {PregnancyBaselineSheet} from './PregnancyBaselineSheet';

function WeightFigures({weight}: {weight: PregnancyWeight}): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const latest = weight.weighIns.at(-1);
  if (!latest) {
    return <Text color="muted">{t('pregnancy.weight.empty')}</Text>;
  }
  const changeKg =
    weight.startWeightKg === undefined
      ? undefined
      : latest.weightKg - weight.startWeightKg;
  return (
    <>
      <StatGrid
        stats={[
          {
            label: t('pregnancy.weight.latest', {
              date: format.date(latest.date),
            }),
            figure: format.figure('mass', latest.weightKg),
          },
          {
            label: t(
              changeKg !== undefined && changeKg < 0
                ? 'pregnancy.weight.decrease'
                : 'pregnancy.weight.gain',
            ),
            figure: format.figure(
              'mass',
              changeKg === undefined ? undefined : Math.abs(changeKg),
            ),
          },
        ]}
      />
      <Chart chart={createPregnancyWeightChart(weight, format)} height={170} />
      {computeGainBandKg(weight, latest.week) && (
        <Legend
          items={[
            {label: t('pregnancy.weight.yours'), color: 'body'},
            {label: t('pregnancy.weight.guide'), ...GUIDE_PAINT},
          ]}
        />
      )}
    </>
  );
}

export function PregnancyWeightCard({
  progress,
}: {
  progress: PregnancyProgress;
}): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const navigation = useNavigation();
  const load = usePregnancyWeight(progress.interval);
  const [isEditingBaseline, setIsEditingBaseline] = useState(false);
  return (
    <Loaded load={load} skeleton={[420]}>
      {weight => (
        <Card title={t('pregnancy.weight.title')}>
          <WeightFigures weight={weight} />
          <AccessNote
            state={weight.readState}
            kind="weight"
            isEmpty={weight.weighIns.length === 0}
          />
          <View className="gap-1">
            <Text>{describeGainGuide(weight, progress.week, format)}</Text>
            {weight.startBmi !== undefined && (
              <Text variant="small">{t('pregnancy.weight.source')}</Text>
            )}
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button
              compact
              look="tinted"
              className="grow"
              label={t('pregnancy.weight.log')}
              onPress={() => navigation.navigate('LogEntry', {kind: 'weight'})}
            />
            <Button
              compact
              look="tinted"
              className="grow"
              label={t('pregnancy.weight.baseline')}
              onPress={() => setIsEditingBaseline(true)}
            />
          </View>
          {isEditingBaseline && (
            <PregnancyBaselineSheet
              interval={progress.interval}
              weight={weight}
              onClose={() => setIsEditingBaseline(false)}
            />
          )}
        </Card>
      )}
    </Loaded>
  );
}
