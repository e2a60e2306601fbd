import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {ColorScope} from '../contexts/ThemeContext';
import {Button} from './Button';
import {SheetPanel, type SheetProps} from './SheetPanel';
import {Text} from './Text';
import {ToastHost} from './ToastHost';

const SetOverlayContext = createContext<
  ((overlay: ReactNode) => void) | undefined
>(undefined);

/** Rises from the bottom for as long as it is mounted, so its form starts afresh each time. */
export function Sheet(props: SheetProps): ReactElement {
  // A modal is drawn above every screen, so it hides while its own screen is covered.
  const isFocused = useIsFocused();
  const [overlay, setOverlay] = useState<ReactNode>(null);
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}>
      <ColorScope>
        <SetOverlayContext value={setOverlay}>
          <SheetPanel {...props} />
        </SetOverlayContext>
        {overlay !== null && (
          <View accessibilityViewIsModal className="absolute inset-0">
            {overlay}
          </View>
        )}
        <ToastHost position="top" />
      </ColorScope>
    </Modal>
  );
}

/**
 * A sheet that may open from within another, whose modal it then shares. When two
 * nested modals hide at once, iOS leaves the outer one presented and blocking all touches.
 */
export function StackedSheet(props: SheetProps): ReactElement | null {
  const setOverlay = useContext(SetOverlayContext);
  useEffect(() => {
    setOverlay?.(<SheetPanel {...props} />);
    return () => setOverlay?.(null);
  }, [setOverlay, props]);
  return setOverlay ? null : <Sheet {...props} />;
}

interface ConfirmProps extends Pick<SheetProps, 'title' | 'onClose'> {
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
