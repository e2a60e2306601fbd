import {useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {Field, type FieldProps} from '../../../components/forms/Field';
import {Text} from '../../../components/Text';
import {useLook} from '../../../contexts/ThemeContext';
import {extractCode} from '../../../lib/account/extractCode';
import {CODE_LENGTH} from '../../../models/account';

interface Props extends FieldProps {
  value: string;
  onChange(digits: string): void;
}

/** One box per digit, under a single text input so that paste and autofill work. */
export function CodeField({value, onChange, ...field}: Props): ReactElement {
  const {scheme} = useLook();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function getBorderClass(index: number): string {
    if (field.error !== undefined) {
      return 'border-bad';
    }
    return isFocused && index === activeIndex
      ? 'border-accent'
      : 'border-inset';
  }

  return (
    <Field {...field}>
      <View>
        <View aria-hidden className="flex-row gap-1.5">
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-lg border-2 bg-inset ${getBorderClass(index)}`}>
              <Text variant="figure" maxFontSizeMultiplier={1.5}>
                {value.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        {/* iOS sends no touches to a view whose opacity is 0.01 or less. */}
        <TextInput
          autoFocus
          caretHidden
          aria-label={field.label}
          className="absolute inset-0 text-lead text-transparent opacity-[0.02]"
          value={value}
          keyboardType="number-pad"
          keyboardAppearance={scheme}
          autoComplete="one-time-code"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChangeText={text => onChange(extractCode(text, value))}
        />
      </View>
    </Field>
  );
}
