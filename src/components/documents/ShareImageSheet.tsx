import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../contexts/CoreContext';
import type {ImageExportInput} from '../../data/export/imageExport';
import {useIsSignedIn} from '../../hooks/account';
import {useImageExport} from '../../hooks/documents';
import type {ImageContent} from '../../models/export';
import type {DateRange} from '../../models/time';
import {KeepImageButton} from '../KeepImageButton';
import {Sheet} from '../Sheet';
import {ExportActions} from './ExportActions';
import {SvgPreview} from './SvgPreview';

interface Props {
  subject: 'chart' | 'goal';
  image: ImageContent;
  title: string;
  range: DateRange;
  onClose(): void;
  /** Controls shown beneath the preview. */
  children?: ReactNode;
}

export function ShareImageSheet({
  subject,
  image,
  title,
  range,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('documents');
  const control = useImageExport();
  const isSignedIn = useIsSignedIn();
  const name = `${title}, ${useFormat().range(range, 'withYear')}`;
  const input: ImageExportInput = {kind: 'image', name, image};
  return (
    <Sheet
      title={t(`image.title.${subject}`)}
      onClose={onClose}
      footer={
        <ExportActions
          control={control}
          input={input}
          shareLabel={t('image.share')}
        />
      }>
      <SvgPreview
        image={image}
        label={t('image.preview', {name})}
        maxHeight={340}
      />
      {children}
      {isSignedIn && (
        <KeepImageButton kind={subject} title={name} image={image} />
      )}
    </Sheet>
  );
}
