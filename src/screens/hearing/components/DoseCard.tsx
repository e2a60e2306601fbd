import Headphones from 'lucide-react-native/icons/headphones';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Ring} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {WeeklyDose} from '../../../data/hearing/hearing';
import {dailyChart} from '../../../lib/charts/dailyChart';
import {computeDosePercent} from '../../../lib/hearing/soundDose';

export function DoseCard({dose}: {dose: WeeklyDose}): ReactElement {
  const {t} = useTranslation('hearing');
  const format = useFormat();
  const {exposure, series, range, dailyPercents} = dose;
  if (!exposure) {
    return (
      <Notice
        icon={Headphones}
        color="sleep"
        title={t('dose.empty')}
        body={t(
          series.access === 'unsupported'
            ? 'dose.unsupported'
            : 'dose.emptyBody',
        )}>
        <AccessNote isEmpty kind="headphoneSound" state={series} />
      </Notice>
    );
  }
  const percent = computeDosePercent(exposure);
  const percentText = format.amount('finePercent', percent);
  const isOverAllowance = percent > 100;
  const color = isOverAllowance ? 'caution' : 'sleep';
  const chart = dailyChart(
    {
      name: t('dose.daily'),
      days: dailyPercents,
      range,
      measure: 'finePercent',
      color,
      style: 'bars',
      runningDay: range.to,
    },
    format,
  );
  return (
    <Card title={t('dose.title')} aside={format.range(range)}>
      <View className="flex-row flex-wrap items-center gap-4">
        <Ring
          share={percent / 100}
          size={84}
          color={color}
          label={`${percentText} ${t('dose.used')}`}>
          <Icon icon={Headphones} color={color} size={28} />
        </Ring>
        <View className="grow basis-[8rem]">
          <Text variant="hero">{percentText}</Text>
          <Text variant="small">{t('dose.used')}</Text>
        </View>
      </View>
      <Text>
        {t(isOverAllowance ? 'dose.over' : 'dose.within', {
          duration: format.amount('duration', exposure.durationMin),
          level: format.amount('decibels', exposure.levelDb),
        })}
      </Text>
      <Text variant="smallLabel" color="muted">
        {t('dose.daily')}
      </Text>
      <Chart chart={chart} height={120} />
      <AccessNote isEmpty={false} kind="headphoneSound" state={series} />
    </Card>
  );
}
