import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Note} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import type {WorkoutAnalysis} from '../../../lib/workouts/analysis';
import {
  describeZoneBasis,
  listZoneRows,
  type ZoneRow,
} from '../../../lib/workouts/zoneRows';
import {Bar} from './Bar';

function Zone({row}: {row: ZoneRow}): ReactElement {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="smallLabel">{row.name}</Text>
        <Text
          variant="small"
          className="min-w-24 flex-1">{`${row.effort}, ${row.range}`}</Text>
        <Text variant="label">{row.duration}</Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Bar fraction={row.fraction} color="heart" opacity={row.opacity} />
        <Text variant="small" className="min-w-11 text-right">
          {row.percent}
        </Text>
      </View>
    </View>
  );
}

export function ZonesCard({
  analysis,
}: {
  analysis: WorkoutAnalysis;
}): ReactElement | null {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const format = useFormat();
  const {maxHeartRate} = analysis;
  const {zones, peakHeartRate} = analysis.workout;
  const openAboutYou = (): void => navigation.navigate('AboutYou');
  if (peakHeartRate === undefined) {
    return null;
  }
  return (
    <Card title={t('zones.title')}>
      {!maxHeartRate && (
        <Note
          icon={Info}
          text={t('zones.needsMax')}
          link={t('zones.add')}
          onPress={openAboutYou}
        />
      )}
      {maxHeartRate && !zones && <Note icon={Info} text={t('zones.sparse')} />}
      {maxHeartRate && zones && (
        <View className="-mb-2 gap-1.5">
          {listZoneRows(zones, maxHeartRate, format).map(row => (
            <Zone key={row.name} row={row} />
          ))}
          <Note
            icon={Info}
            text={describeZoneBasis(zones, maxHeartRate, format)}
            link={t('zones.change')}
            onPress={openAboutYou}
          />
        </View>
      )}
    </Card>
  );
}
