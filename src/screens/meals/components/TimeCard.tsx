import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {MomentField} from '../../../components/forms/MomentField';
import type {Instant} from '../../../models/time';

interface Props {
  eatenAt: Instant;
  isInFuture: boolean;
  onChange(eatenAt: Instant): void;
}

export function TimeCard({eatenAt, isInFuture, onChange}: Props): ReactElement {
  const {t} = useTranslation('log');
  return (
    <Card>
      <MomentField
        value={eatenAt}
        error={isInFuture ? t('error.future') : undefined}
        onChange={onChange}
      />
    </Card>
  );
}
