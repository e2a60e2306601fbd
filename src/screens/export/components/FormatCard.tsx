import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../contexts/CoreContext';
import {getPaper} from '../../../lib/documents/paper';
import {
  DOCUMENT_FORMATS,
  type DocumentFormat,
} from '../../../models/reportExport';

interface Props {
  value: DocumentFormat;
  onChange(value: DocumentFormat): void;
}

export function FormatCard({value, onChange}: Props): ReactElement {
  const {t} = useTranslation('documents');
  const paper = t(`format.paper.${getPaper(useFormat().locale.region)}`);
  return (
    <Card title={t('format.title')}>
      <Segmented
        label={t('format.title')}
        segments={DOCUMENT_FORMATS.map(format => ({
          value: format,
          label: t(`format.${format}.name`),
        }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="small">{t(`format.${value}.hint`, {paper})}</Text>
    </Card>
  );
}
