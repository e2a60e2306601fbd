import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useFormat, useToday} from '../../contexts/CoreContext';
import {usePastCheckIns} from '../../hooks/goals';
import {getNextCheckInDate} from '../../lib/goals/checkIn';
import {CheckInLines} from './components/CheckInLines';

export function CheckInsScreen(): ReactElement {
  const {t} = useTranslation('goals');
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const load = usePastCheckIns();
  const date = format.date(
    getNextCheckInDate(useToday(), format.calendar),
    'spoken',
  );
  return (
    <Screen title={t('checkIn.past')} scrolls={false}>
      <FlatList
        tabIndex={0}
        data={load.data}
        keyExtractor={({week}) => week.from}
        contentContainerClassName="gap-2.5 px-3"
        renderItem={({item}) => (
          <Card title={format.range(item.week, 'withYear')}>
            <CheckInLines lines={item.lines} />
          </Card>
        )}
        ListEmptyComponent={
          <Loaded load={load}>
            {() => (
              <Notice
                icon={Sparkles}
                title={t('checkIn.none')}
                body={t('checkIn.first', {date})}
              />
            )}
          </Loaded>
        }
        ListFooterComponent={<View style={{height: insets.bottom}} />}
      />
    </Screen>
  );
}
