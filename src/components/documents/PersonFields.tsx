import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat, useToday} from '../../contexts/CoreContext';
import {useAboutYou} from '../../hooks/focus';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type PersonDetails,
} from '../../models/document';
import {Chip} from '../Chip';
import {DateField} from '../forms/DateField';
import {TextField} from '../forms/TextField';

const MIN_BIRTH_DATE = '1900-01-01';
const INITIAL_PICKER_DATE = '1985-01-01';

interface Props {
  value: PersonDetails;
  onChange(value: PersonDetails): void;
}

/** Clears the birth date, or fills in the one that the app already knows. */
function BirthDateShortcut({value, onChange}: Props): ReactElement | null {
  const {t} = useTranslation('documents');
  const format = useFormat();
  const knownDate = useAboutYou().data?.birthDate;
  if (!value.birthDate && !knownDate) {
    return null;
  }
  const birthDate = value.birthDate ? undefined : knownDate;
  return (
    <View className="-mb-1.5 items-start">
      <Chip
        icon={birthDate ? Plus : X}
        label={
          birthDate
            ? t('person.useBirthDate', {
                date: format.date(birthDate, 'withYear'),
              })
            : t('person.removeBirthDate')
        }
        onPress={() => onChange({...value, birthDate})}
      />
    </View>
  );
}

/** The optional name, birth date and note of a document. Place it inside a `Card`. */
export function PersonFields({value, onChange}: Props): ReactElement {
  const {t} = useTranslation('documents');
  const today = useToday();
  return (
    <>
      <TextField
        label={t('person.name')}
        value={value.name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={name => onChange({...value, name})}
      />
      <View>
        <DateField
          label={t('person.birthDate')}
          value={value.birthDate}
          startAt={INITIAL_PICKER_DATE}
          min={MIN_BIRTH_DATE}
          max={today}
          onChange={birthDate => onChange({...value, birthDate})}
        />
        <BirthDateShortcut value={value} onChange={onChange} />
      </View>
      <TextField
        multiline
        label={t('person.note')}
        placeholder={t('person.notePlaceholder')}
        value={value.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={note => onChange({...value, note})}
      />
    </>
  );
}
