import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import type {ToastMessage} from '../contexts/toast';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Above the tab bar or a screen's main button. */
const BOTTOM_ROOM = 74;

function Message({text, action, failed}: ToastMessage): ReactElement {
  return (
    <View
      role="status"
      className="min-h-13 w-[92%] max-w-[480px] flex-row items-center gap-2.5 rounded-xl bg-ink pl-4 pr-2">
      <Icon icon={failed ? CircleAlert : CircleCheck} color="card" />
      <Text color="card" className="flex-1 py-2.5 pr-2">
        {text}
      </Text>
      {action && (
        <Touchable
          className="min-h-11 justify-center px-3"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}>
          <Text variant="cardTitle" color="card" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const LOOKS = {
  message: ({props, isVisible}: ToastConfigParams<ToastMessage>) =>
    isVisible && <Message {...props} />,
};

/** The app has one at the bottom. A sheet covers that, so it has its own at the top. */
export function ToastHost({
  position,
}: {
  position: 'top' | 'bottom';
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={LOOKS}
      type="message"
      position={position}
      topOffset={insets.top + 12}
      bottomOffset={Math.max(insets.bottom, 12) + BOTTOM_ROOM}
    />
  );
}
