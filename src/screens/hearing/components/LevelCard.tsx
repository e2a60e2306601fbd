import AudioLines from 'lucide-react-native/icons/audio-lines';
import Headphones from 'lucide-react-native/icons/headphones';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {FigureText} from '../../../components/Figures';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {SoundLevels} from '../../../data/hearing/hearing';
import {metricName} from '../../../lib/health/names';
import {createLevelChart} from '../../../lib/hearing/levelChart';
import {METRICS} from '../../../models/catalogue';

const ICONS = {headphoneSound: Headphones, surroundingSound: AudioLines};

export function LevelCard({levels}: {levels: SoundLevels}): ReactElement {
  const {t} = useTranslation('hearing');
  const format = useFormat();
  const {metric, range, series, exposure} = levels;
  const name = metricName(metric);
  const color = METRICS[metric].tone;
  return (
    <Card>
      <View className="-my-1.5">
        <Row
          icon={ICONS[metric]}
          color={color}
          title={name}
          subtitle={
            exposure
              ? t('level.average', {count: series.days.size})
              : t('level.empty')
          }
          trailing={
            exposure && (
              <FigureText
                figure={format.figure('decibels', exposure.levelDb)}
              />
            )
          }
        />
      </View>
      {exposure && (
        <Chart
          chart={createLevelChart(
            {name, days: series.days, range, color},
            format,
          )}
          height={120}
        />
      )}
      {metric === 'surroundingSound' && (
        <Text variant="small">{t('level.surroundingNote')}</Text>
      )}
      <AccessNote isEmpty={!exposure} kind={metric} state={series} />
    </Card>
  );
}
