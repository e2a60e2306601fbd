import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented} from '../../../components/Segmented';
import {EFFORTS, type Effort} from '../../../models/focus';

interface Props {
  value: Effort;
  onChange(effort: Effort): void;
  ground?: 'card' | 'inset';
}

export function EffortPicker(props: Props): ReactElement {
  const {t} = useTranslation('goals');
  const segments = EFFORTS.map(value => ({value, label: t(`effort.${value}`)}));
  return <Segmented label={t('effort.label')} segments={segments} {...props} />;
}
