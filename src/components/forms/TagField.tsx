import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LONGEST_TAG} from '../../models/dayTag';
import {TextField} from './TextField';

/** For text that `parseTag` reads. It sets no `maxLength`, which would truncate pasted text silently. */
export function TagField(
  props: ComponentProps<typeof TextField>,
): ReactElement {
  const {t} = useTranslation('today');
  return (
    <TextField
      hint={t('tags.customHint', {maxLength: LONGEST_TAG})}
      placeholder={t('tags.placeholder')}
      autoCapitalize="sentences"
      returnKeyType="done"
      {...props}
    />
  );
}
