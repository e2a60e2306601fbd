import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {HelpSheet, HelpText} from '../../../components/Help';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {CycleOverview} from '../../../data/cycle/cycle';
import type {SavedCycleDay} from '../../../data/cycle/cycleDay';
import {PregnancySheet} from './PregnancySheet';

interface Props {
  saved: SavedCycleDay;
  cycle: CycleOverview;
  onDone(): void;
}

/** What follows a saved day: a get-help message, an offer of pregnancy mode, or both. */
export function DayFollowUp({
  saved: {helpTopic, offersPregnancyMode},
  cycle,
  onDone,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  const [hasAccepted, setHasAccepted] = useState(false);
  if (helpTopic && !offersPregnancyMode) {
    return <HelpSheet topic={helpTopic} onClose={onDone} />;
  }
  if (hasAccepted) {
    return <PregnancySheet cycle={cycle} onClose={onDone} />;
  }
  const footer = (
    <>
      <Button
        label={t('day.positiveTest.accept')}
        onPress={() => setHasAccepted(true)}
      />
      <Button
        look="tinted"
        label={t('day.positiveTest.decline')}
        onPress={onDone}
      />
    </>
  );
  return (
    <Sheet title={t('day.positiveTest.title')} onClose={onDone} footer={footer}>
      {helpTopic && <HelpText topic={helpTopic} />}
      <Text color="muted">{t('day.positiveTest.body')}</Text>
    </Sheet>
  );
}
