import {vars} from 'nativewind';
import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useColorScheme, View} from 'react-native';
import type {Accent, SchemeChoice} from '../models/preferences';
import {PAPER_THEME, themeOf, type Theme} from '../themes/theme';

const ThemeContext = createContext<Theme>(PAPER_THEME);

export function useLook(): Theme {
  return useContext(ThemeContext);
}

const channels = (hex: string): string =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');

/** Gives class names their colours. A modal needs its own, as it is drawn outside the app's root. */
export function ColorScope({children}: {children: ReactNode}): ReactElement {
  const {colors} = useLook();
  const style = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, hex]) => [
            `--${name}`,
            channels(hex),
          ]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={style}>
      {children}
    </View>
  );
}

interface Props {
  accent: Accent;
  scheme: SchemeChoice;
  children: ReactNode;
}

export function Themed({accent, scheme, children}: Props): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const shown = scheme === 'system' ? system : scheme;
  const theme = useMemo(() => themeOf(accent, shown), [accent, shown]);
  return (
    <ThemeContext value={theme}>
      <ColorScope>{children}</ColorScope>
    </ThemeContext>
  );
}
