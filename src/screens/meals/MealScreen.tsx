import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useMealDraft} from '../../hooks/meals';
import type {InputMode} from './components/InputFrame';
import {PhotoInput} from './components/PhotoInput';
import {DescriptionInput} from './components/DescriptionInput';

export function MealScreen({
  route,
}: StaticScreenProps<{mode?: InputMode} | undefined>): ReactElement {
  const {t} = useTranslation('meals');
  const navigation = useNavigation();
  const load = useMealDraft();
  const [mode, setMode] = useState(route.params?.mode);
  if (!load.data) {
    return (
      <Screen title={t('title')}>
        <Loaded load={load}>{() => null}</Loaded>
      </Screen>
    );
  }
  const Input = mode === 'photos' ? PhotoInput : DescriptionInput;
  return (
    <Input
      draft={load.data}
      onModeChange={setMode}
      onItemsAdded={() =>
        navigation.isFocused() &&
        navigation.dispatch(StackActions.popTo('MealReview'))
      }
    />
  );
}
