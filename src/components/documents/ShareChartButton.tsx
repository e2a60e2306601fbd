import ImageUp from 'lucide-react-native/icons/image-up';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../contexts/CoreContext';
import {createChartImage} from '../../lib/images/chartImage';
import type {ChartImageModel} from '../../models/sharedImage';
import {IconButton} from '../IconButton';
import {ShareImageSheet} from './ShareImageSheet';

/** An icon button for a card's header, which previews and shares the chart as an image. */
export function ShareChartButton(model: ChartImageModel): ReactElement {
  const {t} = useTranslation('documents');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ImageUp}
        ground="none"
        label={t('image.open', {title: model.title})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ShareImageSheet
          subject="chart"
          title={model.title}
          range={model.range}
          image={createChartImage(model, format)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
