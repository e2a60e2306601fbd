import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ColorScope} from '../contexts/ThemeContext';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {Button} from './Button';
import {FormScrollView} from './forms/FormScrollView';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {ToastHost} from './ToastHost';

const RISE = 60;
const styles = StyleSheet.create({
  panel: {flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center'},
});

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view under what scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Rises from the bottom for as long as it is mounted, so its form starts afresh each time. */
export function Sheet({title, onClose, footer, children}: Props): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal is drawn above every screen, so it hides while its own screen is covered.
  const isFocused = useIsFocused();
  const reducedMotion = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(reducedMotion ? 0 : RISE),
  );
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <ColorScope>
        <KeyboardAvoidingView
          behavior="padding"
          className="flex-1 justify-end bg-scrim"
          style={{paddingTop: insets.top + 24}}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0"
            onPress={onClose}
          />
          <Animated.View style={[styles.panel, {transform: [{translateY}]}]}>
            <View
              className="shrink rounded-t-sheet bg-card"
              onAccessibilityEscape={onClose}
              style={{paddingBottom: Math.max(insets.bottom, 16)}}>
              <View className="flex-row items-center gap-3 px-4 pb-2 pt-3">
                <Text variant="heading" role="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  ground="inset"
                  label={t('action.close')}
                  onPress={onClose}
                />
              </View>
              <FormScrollView>
                <View className="gap-4 px-4 py-1">{children}</View>
              </FormScrollView>
              {footer ? (
                <View className="gap-2.5 px-4 pt-3">{footer}</View>
              ) : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost position="top" />
      </ColorScope>
    </Modal>
  );
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose'> {
  body: string;
  confirmLabel: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  destructive,
  busy,
  onConfirm,
  onClose,
}: ConfirmProps): ReactElement {
  const {t} = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        look={destructive ? 'danger' : 'filled'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={t('action.cancel')} look="tinted" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="muted">{body}</Text>
    </Sheet>
  );
}
