import X from 'lucide-react-native/icons/x';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {FormScrollView} from './forms/FormScrollView';
import {IconButton} from './IconButton';
import {Text} from './Text';

const RISE = 60;
const styles = StyleSheet.create({
  panel: {flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center'},
});

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view under what scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A sheet's backdrop and card, without its modal. It fills its parent. */
export function SheetPanel({
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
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
          {footer ? <View className="gap-2.5 px-4 pt-3">{footer}</View> : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
