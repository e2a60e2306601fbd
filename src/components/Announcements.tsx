import {
  useEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Text} from './Text';

/* On iOS and Android, `role="alert"` and a text's `aria-live` announce nothing by themselves. */

interface AlertRegionProps {
  announcement: string;
  className?: string;
  children: ReactNode;
}

/** A screen reader speaks `announcement` on mount and whenever it changes. */
export function AlertRegion({
  announcement,
  ...view
}: AlertRegionProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return <View role="alert" {...view} />;
}

export function ErrorText({
  className,
  children,
}: {
  className?: string;
  children: string;
}): ReactElement {
  return (
    <AlertRegion announcement={children} className={className}>
      <Text variant="small" color="bad">
        {children}
      </Text>
    </AlertRegion>
  );
}

/** A screen reader speaks `children` when it changes, but not on mount. */
export function LiveText(
  props: ComponentProps<typeof Text> & {children: string},
): ReactElement {
  const text = props.children;
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) {
      previousText.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return <Text aria-live="polite" {...props} />;
}
