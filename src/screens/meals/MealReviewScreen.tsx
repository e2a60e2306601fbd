import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Badge, Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ConfirmSheet} from '../../components/Sheet';
import {useLeave} from '../../components/UnsavedGuard';
import {useCore} from '../../contexts/CoreContext';
import {
  useDiscardDraft,
  useMealActions,
  useMealDraft,
  useUpdateDraft,
} from '../../hooks/meals';
import type {MealDraft} from '../../models/meal';
import {ItemsCard} from './components/ItemsCard';
import {EnergyCard, FoodGroupsCard} from './components/MealSummary';
import {TimeCard} from './components/TimeCard';
import {UncountedCard} from './components/UncountedCard';

function DraftCards({
  draft,
  isInFuture,
}: {
  draft: MealDraft;
  isInFuture: boolean;
}): ReactElement {
  const {t} = useTranslation('meals');
  const navigation = useNavigation();
  const {mutate: updateDraft} = useUpdateDraft();
  const openTextInput = (): void => navigation.navigate('Meal', {mode: 'text'});
  if (draft.items.length === 0) {
    return (
      <Notice
        icon={Utensils}
        color="nutrition"
        title={t('review.emptyTitle')}
        body={t('review.emptyBody')}
        action={{label: t('goals.logMeal'), onPress: openTextInput}}
      />
    );
  }
  return (
    <>
      <EnergyCard
        items={draft.items}
        badge={<Badge color="muted" label={t('review.notSaved')} />}
      />
      <UncountedCard draft={draft} />
      <ItemsCard
        items={draft.items}
        onChange={items => updateDraft(() => ({items}))}>
        <Chip
          icon={Camera}
          label={t('tile.photos')}
          onPress={() => navigation.navigate('Meal', {mode: 'photos'})}
        />
        <Chip
          icon={Pencil}
          label={t('tile.describe')}
          onPress={openTextInput}
        />
      </ItemsCard>
      <FoodGroupsCard items={draft.items} />
      <TimeCard
        eatenAt={draft.eatenAt}
        isInFuture={isInFuture}
        onChange={eatenAt => updateDraft(() => ({eatenAt}))}
      />
    </>
  );
}

export function MealReviewScreen(): ReactElement {
  const {t} = useTranslation(['meals', 'common']);
  const core = useCore();
  const leave = useLeave();
  const load = useMealDraft();
  const {confirm} = useMealActions(leave);
  const discardDraft = useDiscardDraft(leave);
  const [isDiscarding, setDiscarding] = useState(false);
  const filledDraft = load.data?.items.length ? load.data : undefined;
  const isInFuture =
    filledDraft !== undefined && filledDraft.eatenAt > core.now();
  return (
    <Screen
      title={t('review.title')}
      actions={
        filledDraft && (
          <IconButton
            icon={Trash}
            label={t('review.discard')}
            onPress={() => setDiscarding(true)}
          />
        )
      }
      footer={
        filledDraft && (
          <Button
            label={t('review.confirm')}
            disabled={isInFuture}
            onPress={() => confirm(filledDraft)}
          />
        )
      }>
      <Loaded load={load} skeleton={[160, 220]}>
        {draft => <DraftCards draft={draft} isInFuture={isInFuture} />}
      </Loaded>
      {isDiscarding && (
        <ConfirmSheet
          destructive
          title={t('review.discardTitle')}
          body={t('common:unsaved.body')}
          confirmLabel={t('common:unsaved.discard')}
          onConfirm={discardDraft}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
