import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Card} from '../../components/Card';
import {TextField} from '../../components/forms/TextField';
import {Loaded} from '../../components/Loaded';
import {getMetricIcon} from '../../components/metricIcons';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFormat, useToday} from '../../contexts/CoreContext';
import type {DaySymptom} from '../../data/symptoms/symptoms';
import {useRecentSymptoms} from '../../hooks/symptoms';
import {metricName} from '../../lib/health/names';
import {joinDetails} from '../../lib/log/describeEntry';
import {searchSymptoms} from '../../lib/symptoms/searchSymptoms';
import {getIntensityName} from '../../lib/symptoms/symptoms';
import type {SymptomId} from '../../models/catalogue/symptoms';
import {SymptomForm} from '../log/forms/SymptomForm';

interface ListProps {
  matches: SymptomId[];
  recent: DaySymptom[];
  onSelect(symptom: SymptomId): void;
}

function SymptomList({matches, recent, onSelect}: ListProps): ReactElement {
  const {t} = useTranslation('log');
  const format = useFormat();
  const today = useToday();
  const recentMatches = recent.filter(({symptom}) => matches.includes(symptom));
  const otherMatches = matches.filter(
    id => !recent.some(({symptom}) => symptom === id),
  );
  return (
    <>
      {recentMatches.length > 0 && (
        <Card title={t('recent')} padding="rows">
          {recentMatches.map(({symptom, intensity, date}) => (
            <Row
              key={symptom}
              icon={getMetricIcon(symptom)}
              color="cycle"
              title={metricName(symptom)}
              subtitle={joinDetails([
                format.day(date, today),
                getIntensityName(intensity),
              ])}
              onPress={() => onSelect(symptom)}
            />
          ))}
        </Card>
      )}
      {otherMatches.length > 0 && (
        <Card padding="rows">
          {otherMatches.map(symptom => (
            <Row
              key={symptom}
              title={metricName(symptom)}
              onPress={() => onSelect(symptom)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

export function SymptomScreen(): ReactElement {
  const {t} = useTranslation('log');
  const recentSymptoms = useRecentSymptoms();
  const [query, setQuery] = useState('');
  const [selected, setSelected] = useState<SymptomId>();
  const matches = searchSymptoms(query);

  function openForm(symptom: SymptomId): void {
    Keyboard.dismiss();
    setSelected(symptom);
  }

  function closeForm(): void {
    setSelected(undefined);
    setQuery('');
  }

  return (
    <Screen title={t('symptom.title')}>
      <Card>
        <TextField
          label={t('symptom.search')}
          placeholder={t('symptom.searchExample')}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
          maxLength={60}
          value={query}
          onChangeText={setQuery}
        />
      </Card>
      {matches.length === 0 ? (
        <Notice
          icon={SearchX}
          color="cycle"
          title={t('symptom.noMatch')}
          body={t('symptom.noMatchBody')}
          action={{label: t('symptom.showAll'), onPress: () => setQuery('')}}
        />
      ) : (
        <Loaded load={recentSymptoms} skeleton={[480]}>
          {recent => (
            <SymptomList
              matches={matches}
              recent={recent}
              onSelect={openForm}
            />
          )}
        </Loaded>
      )}
      {selected && (
        <SymptomForm
          symptom={selected}
          presentation="sheet"
          onClose={closeForm}
        />
      )}
    </Screen>
  );
}
