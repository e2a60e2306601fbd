import {
  CommonActions,
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useToday} from '../../contexts/CoreContext';
import {useCycle} from '../../hooks/cycle';
import {getLifeStageOn} from '../../lib/cycle/lifeStage';
import type {PregnancyInterval} from '../../models/lifeStage';
import {GoalOffers} from '../goals/components/GoalOffers';
import {ConditionsCard} from './components/ConditionsCard';
import {EndPregnancySheet} from './components/EndPregnancySheet';
import {FocusChangeOffer} from './components/FocusChangeOffer';
import {MilestonesCard} from './components/MilestonesCard';
import {PregnancyProgressCard} from './components/PregnancyProgressCard';
import {PregnancySheet} from './components/PregnancySheet';
import {PregnancyWeightCard} from './components/PregnancyWeightCard';
import {STAGE_ICONS} from './components/stageIcons';

type OpenSheet =
  | {name: 'details'; interval?: PregnancyInterval}
  | {name: 'end'; interval: PregnancyInterval};

export function PregnancyScreen({
  route,
}: StaticScreenProps<{opensSetup?: boolean} | undefined>): ReactElement {
  const {t} = useTranslation('cycle');
  const navigation = useNavigation();
  const today = useToday();
  const load = useCycle();
  const [sheet, setSheet] = useState<OpenSheet | undefined>(
    route.params?.opensSetup ? {name: 'details'} : undefined,
  );
  const {pregnancy} = getLifeStageOn(load.data?.intervals ?? [], today);
  const openDetails = (): void =>
    setSheet({name: 'details', interval: pregnancy?.interval});

  function closeSheet(): void {
    setSheet(undefined);
    navigation.dispatch(CommonActions.setParams({opensSetup: undefined}));
  }

  return (
    <Screen
      title={t('stage.pregnancy')}
      actions={
        pregnancy && (
          <IconButton
            icon={Pencil}
            label={t('pregnancy.edit')}
            onPress={openDetails}
          />
        )
      }>
      <Loaded load={load} skeleton={[180, 420]}>
        {cycle => (
          <>
            {pregnancy ? (
              <>
                <PregnancyProgressCard progress={pregnancy} />
                <GoalOffers kind="gentle" />
                <FocusChangeOffer />
                <PregnancyWeightCard progress={pregnancy} />
                <MilestonesCard progress={pregnancy} />
                <ConditionsCard />
                <Button
                  look="card"
                  label={t('pregnancy.end.title')}
                  onPress={() =>
                    setSheet({name: 'end', interval: pregnancy.interval})
                  }
                />
              </>
            ) : (
              <Notice
                {...STAGE_ICONS.pregnancy}
                title={t('pregnancy.offTitle')}
                body={t('pregnancy.offBody')}
                action={{label: t('pregnancy.turnOn'), onPress: openDetails}}
              />
            )}
            {sheet?.name === 'details' && (
              <PregnancySheet
                cycle={cycle}
                interval={sheet.interval}
                onClose={closeSheet}
              />
            )}
            {sheet?.name === 'end' && (
              <EndPregnancySheet
                interval={sheet.interval}
                onClose={closeSheet}
                onEnded={() => navigation.dispatch(StackActions.popTo('Cycle'))}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
