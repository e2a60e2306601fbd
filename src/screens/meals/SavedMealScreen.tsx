import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {UnsavedGuard, useLeave} from '../../components/UnsavedGuard';
import {useCore} from '../../contexts/CoreContext';
import {useAddDraftItems, useMeal, useMealActions} from '../../hooks/meals';
import type {Meal} from '../../models/meal';
import type {Entry} from '../../models/sample';
import {ItemsCard} from './components/ItemsCard';
import {EnergyCard, FoodGroupsCard} from './components/MealSummary';
import {TimeCard} from './components/TimeCard';

function MealEditor({original}: {original: Meal}): ReactElement {
  const {t} = useTranslation(['meals', 'common']);
  const core = useCore();
  const navigation = useNavigation();
  const {saveEdit, remove} = useMealActions(useLeave());
  const logAgain = useAddDraftItems(() =>
    navigation.dispatch(StackActions.replace('MealReview')),
  );
  const [edited, setEdited] = useState<Meal>();
  const meal = edited ?? original;
  const hasItems = meal.items.length > 0;
  const isInFuture = meal.eatenAt > core.now();
  const footer = edited ? (
    <Button
      label={t('common:action.save')}
      disabled={isInFuture || !hasItems}
      onPress={() => saveEdit({meal, original})}
    />
  ) : (
    <Button
      icon={Repeat}
      label={t('saved.logAgain')}
      onPress={() => logAgain(meal.items)}
    />
  );
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon={Trash}
          label={t('saved.delete')}
          onPress={() => remove(original)}
        />
      }
      footer={footer}>
      {hasItems && <EnergyCard items={meal.items} />}
      <ItemsCard
        items={meal.items}
        onChange={items => setEdited({...meal, items})}
      />
      {hasItems && <FoodGroupsCard items={meal.items} />}
      <TimeCard
        eatenAt={meal.eatenAt}
        isInFuture={isInFuture}
        onChange={eatenAt => setEdited({...meal, eatenAt})}
      />
      <UnsavedGuard when={edited !== undefined} />
    </Screen>
  );
}

export function SavedMealScreen({
  route,
}: StaticScreenProps<{entry: Entry}>): ReactElement {
  const {t} = useTranslation('meals');
  const load = useMeal(route.params.entry);
  return load.data ? (
    <MealEditor original={load.data} />
  ) : (
    <Screen title={t('title')}>
      <Loaded load={load} skeleton={[160, 220]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
