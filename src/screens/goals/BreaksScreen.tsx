import {useNavigation} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Badge} from '../../components/Chip';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFormat, useToday} from '../../contexts/CoreContext';
import {useBreaks} from '../../hooks/goals';
import {getBreakRange, getBreakState} from '../../lib/goals/breaks';
import type {Break} from '../../models/break';
import {BREAK_ICONS} from './components/breakIcons';

function BreakCard({item}: {item: Break}): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const format = useFormat();
  const state = getBreakState(item, useToday());
  return (
    <Card padding="rows">
      <Row
        icon={BREAK_ICONS[item.reason]}
        title={t(`break.reason.${item.reason}`)}
        subtitle={format.range(getBreakRange(item), 'withYear')}
        trailing={
          <Badge
            label={t(`break.badge.${state}`)}
            color={state === 'ended' ? 'muted' : 'accent'}
          />
        }
        onPress={() => navigation.navigate('Break', {id: item.id})}
      />
    </Card>
  );
}

export function BreaksScreen(): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const load = useBreaks();
  return (
    <Screen
      title={t('list.breaks')}
      scrolls={false}
      footer={
        <Button
          label={t('break.add')}
          onPress={() => navigation.navigate('Break')}
        />
      }>
      <FlatList
        data={load.data}
        contentContainerClassName="gap-2.5 px-3"
        renderItem={({item}) => <BreakCard item={item} />}
        ListEmptyComponent={
          <Loaded load={load}>
            {() => (
              <Notice
                icon={Pause}
                title={t('break.emptyTitle')}
                body={t('break.explanation')}
              />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
