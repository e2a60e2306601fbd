import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {getMetricIcon} from '../../components/metricIcons';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useToday} from '../../contexts/CoreContext';
import {useTileOrder} from '../../hooks/log';
import type {TileId} from '../../lib/log/tiles';
import {MealTile} from '../meals/components/MealTile';
import {TileGrid} from './components/TileGrid';
import {TodayEntries} from './components/TodayEntries';
import {KindForm, type FormKind} from './forms/KindForm';

export function LogScreen(): ReactElement {
  const {t} = useTranslation(['log', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const tileOrder = useTileOrder();
  const [sheetKind, setSheetKind] = useState<FormKind>();

  function openTile(id: TileId): void {
    switch (id) {
      case 'period':
        return navigation.navigate('CycleDay', {date: today});
      case 'symptom':
        return navigation.navigate('Symptom');
      case 'mood':
        return navigation.navigate('LogEntry', {kind: id});
      default:
        return setSheetKind(id);
    }
  }

  return (
    <Screen
      pullsToRefresh
      title={t('common:tab.Log')}
      actions={
        <IconButton
          icon={History}
          label={t('history.title')}
          onPress={() => navigation.navigate('Entries')}
        />
      }>
      <MealTile />
      <Loaded load={tileOrder} skeleton={[68, 438]}>
        {ids => <TileGrid ids={ids} onPress={openTile} />}
      </Loaded>
      <TodayEntries />
      <Card padding="rows">
        <Row
          icon={getMetricIcon('phq9')}
          color="workout"
          title={t('mood.history')}
          subtitle={t('mood.historyHint')}
          onPress={() => navigation.navigate('Mood')}
        />
        <Row
          icon={NotebookText}
          title={t('journal.title')}
          subtitle={t('journal.hint')}
          onPress={() => navigation.navigate('Journal')}
        />
      </Card>
      {sheetKind && (
        <KindForm
          kind={sheetKind}
          presentation="sheet"
          onClose={() => setSheetKind(undefined)}
        />
      )}
    </Screen>
  );
}
