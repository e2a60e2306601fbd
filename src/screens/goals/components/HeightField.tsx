import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../../components/forms/TextField';
import {useFormat} from '../../../contexts/CoreContext';

interface Props {
  value: string;
  onChangeText(text: string): void;
  error?: string;
}

export function HeightField(props: Props): ReactElement {
  const {t} = useTranslation('focus');
  const usesFeet = useFormat().units.distance === 'mi';
  return (
    <AmountField
      {...props}
      measure="height"
      label={t('about.height')}
      placeholder={usesFeet ? t('about.heightPlaceholder') : undefined}
      hint={usesFeet ? t('about.heightExample') : undefined}
    />
  );
}
