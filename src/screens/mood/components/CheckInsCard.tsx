import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useFormat, useToday} from '../../../contexts/CoreContext';
import {useEditEntry} from '../../../hooks/log';
import {describeMood, joinDetails} from '../../../lib/log/describeEntry';
import {groupIntoEntries} from '../../../lib/log/entries';
import type {Entry, Sample} from '../../../models/sample';
import {MoodFace} from './MoodFace';
import {PagedRows} from './PagedRows';

function CheckInRow({checkIn}: {checkIn: Sample}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const editEntry = useEditEntry();
  const entry: Entry | undefined = groupIntoEntries([checkIn])[0];
  const {title, details} = describeMood(checkIn);
  const moment = t('date.at', {
    date: format.day(format.calendar.dateOf(checkIn.start), today),
    time: format.time(checkIn.start),
  });
  return (
    <View className="flex-row items-center gap-2.5">
      <MoodFace valence={checkIn.value} size={36} />
      <View className="flex-1">
        <Row
          title={title}
          subtitle={joinDetails([moment, ...details])}
          onPress={entry && (() => editEntry(entry))}
        />
      </View>
    </View>
  );
}

export function CheckInsCard({checkIns}: {checkIns: Sample[]}): ReactElement {
  const {t} = useTranslation('log');
  return (
    <Card title={t('mood.checkIns')} padding="rows">
      <PagedRows
        items={checkIns}
        initialCount={5}
        renderItem={checkIn => (
          <CheckInRow key={checkIn.id} checkIn={checkIn} />
        )}
      />
    </Card>
  );
}
