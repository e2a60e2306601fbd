import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../contexts/CoreContext';
import {createGoalImage} from '../../lib/images/goalImage';
import {
  GOAL_IMAGE_SHAPES,
  type GoalImageModel,
  type GoalImageShape,
} from '../../models/sharedImage';
import {IconButton} from '../IconButton';
import {Segmented} from '../Segmented';
import {ShareImageSheet} from './ShareImageSheet';

/** An icon button for a screen's header, which previews and shares the goal as a square or wide image. */
export function ShareGoalButton(model: GoalImageModel): ReactElement {
  const {t} = useTranslation('documents');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [shape, setShape] = useState<GoalImageShape>('square');
  return (
    <>
      <IconButton
        icon={Share}
        label={t('image.open', {title: model.title})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ShareImageSheet
          subject="goal"
          title={model.title}
          range={model.range}
          image={createGoalImage(model, shape, format)}
          onClose={() => setIsOpen(false)}>
          <Segmented<GoalImageShape>
            label={t('image.shape.label')}
            segments={GOAL_IMAGE_SHAPES.map(value => ({
              value,
              label: t(`image.shape.${value}`),
            }))}
            value={shape}
            onChange={setShape}
          />
        </ShareImageSheet>
      )}
    </>
  );
}
