import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, useWindowDimensions, View} from 'react-native';
import {ErrorText} from '../../../components/Announcements';
import {IconButton} from '../../../components/IconButton';
import {useLook} from '../../../contexts/ThemeContext';
import {MAX_QUESTION_LENGTH} from '../../../models/assistant';
import {OptionsSheet} from './OptionsSheet';

/** Below this width, in points at the default text size, the field would clip its label. */
const MIN_FULL_PLACEHOLDER_WIDTH = 310;

interface Props {
  text: string;
  isSending: boolean;
  onChangeText(text: string): void;
  onSend(): void;
}

export function Composer({
  text,
  isSending,
  onChangeText,
  onSend,
}: Props): ReactElement {
  const {t} = useTranslation('assistant');
  const {colors, scheme} = useLook();
  const {width, fontScale} = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [showsOptions, setShowsOptions] = useState(false);
  const {length} = text.trim();
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const canSend = length > 0 && !isTooLong && !isSending;
  return (
    <View
      className={`rounded-[28px] border-2 bg-card p-1 ${isFocused ? 'border-accent' : 'border-card'}`}>
      <View className="flex-row items-center">
        <IconButton
          icon={Ellipsis}
          ground="none"
          label={t('options.title')}
          onPress={() => setShowsOptions(true)}
        />
        <TextInput
          aria-label={t('composer.label')}
          placeholder={
            width / fontScale < MIN_FULL_PLACEHOLDER_WIDTH
              ? t('composer.shortPlaceholder')
              : t('composer.label')
          }
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          enterKeyHint="send"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={canSend ? onSend : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-11 w-0 flex-1 pr-2 font-regular text-[1rem] text-ink web:outline-none"
        />
        <IconButton
          icon={ArrowUp}
          ground="accent"
          label={t('composer.send')}
          disabled={!canSend}
          onPress={onSend}
        />
      </View>
      {isTooLong && (
        <ErrorText className="px-4 pb-2">
          {t('composer.tooLong', {length, maxLength: MAX_QUESTION_LENGTH})}
        </ErrorText>
      )}
      {showsOptions && <OptionsSheet onClose={() => setShowsOptions(false)} />}
    </View>
  );
}
