import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessNote} from '../../../components/AccessNote';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {Text} from '../../../components/Text';
import {useToday} from '../../../contexts/CoreContext';
import {useOwnEntries} from '../../../hooks/log';
import {oneDay} from '../../../lib/calendar/ranges';
import {EntryRow} from './EntryRow';

export function TodayEntries(): ReactElement {
  const {t} = useTranslation('log');
  const today = useToday();
  const load = useOwnEntries(oneDay(today));
  return (
    <Loaded load={load} skeleton={[96]}>
      {({entries, failedRead}) => (
        <Card title={t('today.title')} padding="rows">
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} date={today} />
          ))}
          {entries.length === 0 && (
            <Text variant="small" className="pb-2.5">
              {t('today.empty')}
            </Text>
          )}
          {failedRead && <AccessNote state={failedRead} isEmpty={false} />}
        </Card>
      )}
    </Loaded>
  );
}
