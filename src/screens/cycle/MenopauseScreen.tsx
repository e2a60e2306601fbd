import {useNavigation} from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {HelpCard} from '../../components/Help';
import {IconDisc} from '../../components/Icon';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {useFormat, useToday} from '../../contexts/CoreContext';
import type {MenopauseOverview} from '../../data/menopause/overview';
import {useMenopause, useSetMenopauseStage} from '../../hooks/menopause';
import {formatIntervalDates} from '../../lib/cycle/cycleText';
import type {MenopauseInterval} from '../../models/lifeStage';
import {Headline} from './components/Headline';
import {IntervalSheet} from './components/IntervalSheet';
import {MenopauseSymptomsCard} from './components/MenopauseSymptomsCard';
import {PeriodGapHeadline} from './components/PeriodGapHeadline';
import {STAGE_ICONS} from './components/stageIcons';

function StageCard({
  interval,
  intervals,
}: Pick<MenopauseOverview, 'interval' | 'intervals'>): ReactElement {
  const {t} = useTranslation('cycle');
  const format = useFormat();
  const {mutate: setStage} = useSetMenopauseStage();
  const [editedInterval, setEditedInterval] = useState<MenopauseInterval>();
  const stage = interval?.kind ?? 'none';
  return (
    <Card title={t('menopause.stageTitle')}>
      <Segmented
        label={t('menopause.stageTitle')}
        segments={[
          {value: 'none', label: t('menopause.notSet')},
          {value: 'perimenopause', label: t('stage.perimenopause')},
          {value: 'menopause', label: t('stage.menopause')},
        ]}
        value={stage}
        onChange={kind => setStage(kind === 'none' ? undefined : kind)}
      />
      <Text variant="small">{t(`menopause.stageHint.${stage}`)}</Text>
      {interval && (
        <View className="-my-2">
          <Row
            title={formatIntervalDates(interval, format)}
            subtitle={t(
              interval.hasHormoneTherapy
                ? 'menopause.withTherapy'
                : 'menopause.details',
            )}
            onPress={() => setEditedInterval(interval)}
          />
        </View>
      )}
      {editedInterval && (
        <IntervalSheet
          getInitial={() => editedInterval}
          intervals={intervals}
          onClose={() => setEditedInterval(undefined)}
        />
      )}
    </Card>
  );
}

function EpisodesCard({
  episodes,
}: Pick<MenopauseOverview, 'episodes'>): ReactElement {
  const {t} = useTranslation('cycle');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Card
      padding="rows"
      title={t('day.bleeding')}
      aside={t('menopause.bleedingAside')}>
      {episodes.length === 0 && (
        <Text color="muted" className="pb-2.5">
          {t('menopause.noBleeding')}
        </Text>
      )}
      {episodes.map(episode => (
        <Row
          key={episode.from}
          icon={Droplet}
          color="cycle"
          title={format.range(episode, 'withYear')}
          subtitle={t(
            episode.hasFlow ? 'calendar.bleeding' : 'calendar.spotting',
          )}
          onPress={() => navigation.navigate('CycleDay', {date: episode.from})}
        />
      ))}
    </Card>
  );
}

export function MenopauseScreen(): ReactElement {
  const {t} = useTranslation('cycle');
  const navigation = useNavigation();
  const today = useToday();
  const load = useMenopause();
  return (
    <Screen
      title={t('stage.menopause')}
      footer={
        <Button
          label={t('actions.logToday')}
          onPress={() => navigation.navigate('CycleDay', {date: today})}
        />
      }>
      <Loaded load={load} skeleton={[116, 150, 320]}>
        {({gap, interval, intervals, episodes, hasBleedingAfterMenopause}) => (
          <>
            {hasBleedingAfterMenopause && (
              <HelpCard topic="menopauseBleeding" />
            )}
            <Card>
              {gap ? (
                <PeriodGapHeadline gap={gap} />
              ) : (
                <Headline
                  graphic={<IconDisc {...STAGE_ICONS.menopause} size={64} />}
                  title={t('menopause.noFlowTitle')}
                  body={t('menopause.noFlowBody')}
                />
              )}
            </Card>
            <StageCard interval={interval} intervals={intervals} />
            <MenopauseSymptomsCard />
            <EpisodesCard episodes={episodes} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
