import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, RefreshControl, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLook} from '../contexts/ThemeContext';
import {useRefresh} from '../hooks/health';
import {Boundary} from './Boundary';
import {FormScrollView} from './forms/FormScrollView';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Wash} from './Wash';

/** The floating tab bar, with the space under it. */
const TAB_BAR_ROOM = 74;

interface Props {
  /** Without a title there is no header. */
  title?: string;
  /** Icon buttons or a badge, at the header's right. */
  actions?: ReactNode;
  /** Stays at the bottom: the screen's main button. */
  footer?: ReactNode;
  /** For a screen that brings its own list. */
  scrolls?: boolean;
  pullsToRefresh?: boolean;
  children: ReactNode;
}

function Header({
  title,
  actions,
  isTab,
}: Pick<Props, 'title' | 'actions'> & {isTab: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2.5 px-3 pb-2.5 pt-3">
      {!isTab && navigation.canGoBack() && (
        <IconButton
          icon={ChevronLeft}
          label={t('action.back')}
          onPress={navigation.goBack}
        />
      )}
      <Text
        role="heading"
        variant={isTab ? 'title' : 'heading'}
        maxFontSizeMultiplier={1.4}
        className={`flex-1 ${isTab ? 'py-1.5 pl-2' : ''}`}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

/** The wash, the header and a scrolling column of cards, clear of the bars and the keyboard. */
export function Screen({
  title,
  actions,
  footer,
  scrolls = true,
  pullsToRefresh,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const {colors} = useLook();
  const refresh = useRefresh();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = {
    paddingBottom: Math.max(insets.bottom, 12) + (isTab ? TAB_BAR_ROOM : 4),
  };
  return (
    <View className="flex-1" style={{paddingTop: insets.top}}>
      <Wash />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={0}
        className="w-full max-w-[640px] flex-1 self-center">
        {title !== undefined && (
          <Header title={title} actions={actions} isTab={isTab} />
        )}
        {scrolls ? (
          <FormScrollView
            showsVerticalScrollIndicator={false}
            refreshControl={
              pullsToRefresh ? (
                <RefreshControl
                  refreshing={refresh.isPending}
                  onRefresh={() => refresh.mutate()}
                  tintColor={colors.ink}
                />
              ) : undefined
            }>
            <View
              className="gap-2.5 px-3"
              style={footer ? undefined : clearance}>
              <Boundary>{children}</Boundary>
            </View>
          </FormScrollView>
        ) : (
          <View className="flex-1">
            <Boundary>{children}</Boundary>
          </View>
        )}
        {footer ? (
          <View className="gap-2.5 px-3 pt-2.5" style={clearance}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
