import {useState, type ReactElement} from 'react';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {PremiumLock} from '../../../components/PremiumLock';
import {useToday} from '../../../contexts/CoreContext';
import {useDayOverview} from '../../../hooks/today';
import type {LocalDate} from '../../../models/time';
import {DayNavigator} from './DayNavigator';
import {DayTags} from './DayTags';
import {NoHistoryCard} from './NoHistoryCard';
import {OtherEntries} from './OtherEntries';
import {TimelineNotes} from './TimelineNotes';
import {TimelineView} from './TimelineView';

/** The selected day: its week strip, timeline and tags. */
export function DayCard(): ReactElement {
  const today = useToday();
  // `undefined` follows `today` across midnight.
  const [pastDate, setPastDate] = useState<LocalDate>();
  const date = pastDate ?? today;
  return (
    <Loaded load={useDayOverview(date)} skeleton={[510]}>
      {overview => (
        <>
          <Card>
            <DayNavigator
              date={date}
              onChange={selected =>
                setPastDate(selected < today ? selected : undefined)
              }
            />
            {overview.status === 'ready' && (
              <>
                <TimelineView timeline={overview.timeline} />
                <TimelineNotes
                  timeline={overview.timeline}
                  possiblyDenied={overview.possiblyDenied}
                />
              </>
            )}
            <DayTags date={date} />
            {overview.status === 'ready' && <OtherEntries date={date} />}
          </Card>
          {overview.status === 'noHistory' && (
            <NoHistoryCard state={overview.state} />
          )}
          {overview.status === 'locked' && <PremiumLock feature="history" />}
        </>
      )}
    </Loaded>
  );
}
