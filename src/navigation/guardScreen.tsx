import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Boundary} from '../components/Boundary';
import {Screen} from '../components/Screen';

const inScreen = (card: ReactNode): ReactElement => (
  <Screen title="">{card}</Screen>
);

function Guarded({children}: {children: ReactNode}): ReactElement {
  // A browser would otherwise let the keyboard reach a tab that lies behind another.
  const reach = useIsFocused() ? '' : 'web:invisible';
  return (
    <View className={`flex-1 ${reach}`}>
      <Boundary frame={inScreen}>{children}</Boundary>
    </View>
  );
}

/** A screen that fails to draw keeps its way back, and offers Retry. */
export function guardScreen({children}: {children: ReactNode}): ReactElement {
  return <Guarded>{children}</Guarded>;
}
