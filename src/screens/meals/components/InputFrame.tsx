import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertRegion} from '../../../components/Announcements';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RequestFailure} from '../../../components/RequestFailure';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {Segmented} from '../../../components/Segmented';
import {useFormat} from '../../../contexts/CoreContext';
import {useIsSignedIn} from '../../../hooks/account';
import {useAddDraftItems, useRecentMeals} from '../../../hooks/meals';
import {useIsOnline} from '../../../hooks/network';
import {sumKcal} from '../../../lib/meals/mealEntry';
import {createMealName} from '../../../lib/meals/mealText';
import type {MealAnalysis, MealDraft, MealItem} from '../../../models/meal';
import {ItemSheet} from './ItemSheet';

export type InputMode = 'photos' | 'text';

export interface InputProps {
  draft: MealDraft;
  onModeChange(mode: InputMode): void;
  onItemsAdded(): void;
}

interface Props extends InputProps {
  mode: InputMode;
  request: {isPending: boolean; error: Error | null};
  /** Returns `undefined` if the input is invalid. */
  startAnalysis(): Promise<MealAnalysis> | undefined;
  children: ReactNode;
}

function RecentMeals({
  onPick,
}: {
  onPick(items: readonly MealItem[]): void;
}): ReactNode {
  const {t} = useTranslation('meals');
  const format = useFormat();
  const meals = useRecentMeals().data ?? [];
  return (
    meals.length > 0 && (
      <Card padding="rows" title={t('input.recent')}>
        {meals.map(({id, items}) => (
          <Row
            key={id}
            icon={Repeat}
            color="nutrition"
            title={createMealName(items, format)}
            subtitle={format.amount('energy', sumKcal(items))}
            onPress={() => onPick(items)}
          />
        ))}
      </Card>
    )
  );
}

/** What both ways of adding a meal share: Analyse, its failures, and the ways that need no server. */
export function InputFrame({
  mode,
  request,
  startAnalysis,
  onModeChange,
  onItemsAdded,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(['meals', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOnline() === false;
  const needsSignIn = useIsSignedIn() === false;
  const addItems = useAddDraftItems(onItemsAdded);
  const [isEnteringByHand, setEnteringByHand] = useState(false);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isAnalysing = useRef(false);

  async function runAnalysis(): Promise<void> {
    isAnalysing.current = true;
    // A failure is shown through `request.error`.
    const analysis = await startAnalysis()?.catch(() => undefined);
    isAnalysing.current = false;
    if (analysis?.items.length) {
      onItemsAdded();
    }
  }

  function submitInput(): void {
    if (needsSignIn) {
      navigation.navigate('SignIn');
    } else if (!isAnalysing.current) {
      void runAnalysis();
    }
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t(needsSignIn ? 'input.signIn' : 'input.analyse')}
          busy={request.isPending}
          disabled={isOffline}
          onPress={submitInput}
        />
      }>
      <Segmented<InputMode>
        ground="card"
        label={t('input.mode')}
        value={mode}
        segments={[
          {value: 'photos', label: t('tile.photos')},
          {value: 'text', label: t('tile.describe')},
        ]}
        onChange={onModeChange}
      />
      {isOffline && (
        <Card>
          <AlertRegion announcement={t('common:needsConnection')}>
            <Row
              icon={WifiOff}
              color="caution"
              title={t('common:needsConnection')}
              subtitle={t('input.offline')}
            />
          </AlertRegion>
        </Card>
      )}
      {request.error && !isOffline && (
        <Card>
          <RequestFailure error={request.error} onRetry={submitInput} />
        </Card>
      )}
      {children}
      <Card padding="rows">
        <Row
          icon={PencilLine}
          title={t('input.byHand')}
          subtitle={t('input.byHandHint')}
          onPress={() => setEnteringByHand(true)}
        />
      </Card>
      <RecentMeals onPick={addItems} />
      {isEnteringByHand && (
        <ItemSheet
          onSave={item => addItems([item])}
          onClose={() => setEnteringByHand(false)}
        />
      )}
    </Screen>
  );
}
