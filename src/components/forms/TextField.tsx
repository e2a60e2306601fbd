import {useContext, useRef, useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useFormat} from '../../contexts/CoreContext';
import {useLook} from '../../contexts/ThemeContext';
import {entryUnitLabel} from '../../lib/input/parseAmount';
import type {Measure} from '../../models/measure';
import {Text} from '../Text';
import {Field, fieldBox, type FieldProps} from './Field';
import {FocusedFieldContext} from './FormScrollView';

interface Props extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  unit?: string;
}

export function TextField({
  label,
  error,
  hint,
  className,
  unit,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const {colors, scheme} = useLook();
  const [focused, setFocused] = useState(false);
  const box = useRef<View>(null);
  const focusedField = useContext(FocusedFieldContext);
  // On iOS, a line height pushes single-line text below the centre.
  const sizeClasses = input.multiline ? 'min-h-20 text-lead' : 'text-[1rem]';
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <View ref={box} className={fieldBox(error, focused)}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`w-0 flex-1 self-stretch py-3 font-regular text-ink web:outline-none ${sizeClasses}`}
          onFocus={event => {
            setFocused(true);
            focusedField.current = box.current;
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            if (focusedField.current === box.current) {
              focusedField.current = null;
            }
            onBlur?.(event);
          }}
          {...input}
        />
        {unit ? <Text color="muted">{unit}</Text> : null}
      </View>
    </Field>
  );
}

/** For text that `parseAmount` reads. An amount typed with its units gets a keyboard with letters. */
export function AmountField({
  measure,
  ...field
}: Omit<Props, 'unit'> & {measure: Measure}): ReactElement {
  const unit = entryUnitLabel(measure, useFormat());
  const needsLetters =
    unit === '' && (measure === 'duration' || measure === 'height');
  return (
    <TextField
      unit={unit}
      keyboardType={needsLetters ? 'numbers-and-punctuation' : 'decimal-pad'}
      autoCorrect={false}
      selectTextOnFocus
      {...field}
    />
  );
}
