import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Logo} from '../../components/Logo';
import {Failure} from '../../components/Notice';
import {Wash} from '../../components/Wash';

/** Shown while storage opens, and with `onRetry` if it would not. */
export function LaunchScreen({onRetry}: {onRetry?(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-busy={!onRetry} className="flex-1 justify-center px-3">
      <Wash />
      {onRetry ? (
        <Failure
          title={t('failure.startTitle')}
          body={t('failure.startBody')}
          onRetry={onRetry}
        />
      ) : (
        <View className="items-center">
          <Logo size={96} />
        </View>
      )}
    </View>
  );
}
