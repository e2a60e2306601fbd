import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';

export interface SuggestionProps {
  suggestions: readonly string[];
  onAsk(question: string): void;
}

/** Scrolls sideways, above the composer. */
export function SuggestionRow({
  suggestions,
  onAsk,
}: SuggestionProps): ReactElement {
  const {t} = useTranslation('assistant');
  return (
    <View className="-mx-3 -my-1.5">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}>
        <View
          role="group"
          aria-label={t('composer.suggestions')}
          className="flex-row gap-2 px-3">
          {suggestions.map(question => (
            <Chip
              key={question}
              label={question}
              onPress={() => onAsk(question)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** One under another, inside a card. */
export function SuggestionList({
  suggestions,
  onAsk,
}: SuggestionProps): ReactElement {
  return (
    <View className="gap-2 self-stretch">
      {suggestions.map(question => (
        <Touchable
          key={question}
          onPress={() => onAsk(question)}
          className="min-h-11 flex-row items-center gap-2.5 rounded-lg bg-inset px-3.5 py-2.5">
          <Text className="flex-1">{question}</Text>
          <Icon icon={ArrowUpRight} color="accent" size={18} />
        </Touchable>
      ))}
    </View>
  );
}
