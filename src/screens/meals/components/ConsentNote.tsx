import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

/** Says what Analyse sends, before it is sent. */
export function ConsentNote({text}: {text: string}): ReactElement {
  return (
    <View className="flex-row gap-2 border-t border-line pt-3">
      <Icon icon={ShieldCheck} color="good" size={18} />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
