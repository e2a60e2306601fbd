import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFocus} from '../../hooks/focus';
import {FocusChooser} from './components/FocusChooser';

export function ChangeFocusScreen(): ReactElement {
  const {t} = useTranslation('focus');
  const navigation = useNavigation();
  return (
    <FocusChooser
      title={t('options.change')}
      subtitle={t('choose.changeSubtitle')}
      current={useFocus().data}
      onChoose={focus => navigation.navigate('ReviewPlan', {focusId: focus})}
    />
  );
}
