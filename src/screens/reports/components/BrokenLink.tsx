import {StackActions, useNavigation} from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';

/** Replaces a screen whose link names no report, metric or date. */
export function BrokenLink(): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <Screen title={t('list.title')}>
      <Notice
        icon={Unlink}
        title={t('brokenLink')}
        action={{
          label: t('list.all'),
          onPress: () => navigation.dispatch(StackActions.replace('Reports')),
        }}
      />
    </Screen>
  );
}
