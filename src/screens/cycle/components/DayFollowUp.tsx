import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {HelpSheet, HelpText} from '../../../components/Help';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {SavedCycleDay} from '../../../data/cycle/cycleDay';

interface Props {
  saved: SavedCycleDay;
  onSetUpPregnancy(): void;
  onDone(): void;
}

/** What follows a saved day: a get-help message, an offer of pregnancy mode, or both. */
export function DayFollowUp({
  saved: {helpTopic, offersPregnancyMode},
  onSetUpPregnancy,
  onDone,
}: Props): ReactElement {
  const {t} = useTranslation('cycle');
  if (helpTopic && !offersPregnancyMode) {
    return <HelpSheet topic={helpTopic} onClose={onDone} />;
  }
  const footer = (
    <>
      <Button label={t('day.positiveTest.accept')} onPress={onSetUpPregnancy} />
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
