import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import Utensils from 'lucide-react-native/icons/utensils';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Grid} from '../../../components/Grid';
import {Row} from '../../../components/Row';
import {useFormat} from '../../../contexts/CoreContext';
import {useMealDraft} from '../../../hooks/meals';
import {createMealName} from '../../../lib/meals/mealText';

/** While a meal awaits confirmation, the tile leads to it, so that the next meal is not added to it by mistake. */
export function MealTile(): ReactElement {
  const {t} = useTranslation('meals');
  const navigation = useNavigation();
  const format = useFormat();
  const items = useMealDraft().data?.items ?? [];
  const hasDraft = items.length > 0;
  return (
    <Card padding="none" className="gap-1.5 px-4 pb-4 pt-2">
      <Row
        icon={Utensils}
        color="nutrition"
        title={t('title')}
        subtitle={
          hasDraft
            ? t('tile.draftHint', {name: createMealName(items, format)})
            : t('tile.hint')
        }
      />
      {hasDraft ? (
        <Button
          compact
          label={t('tile.draft')}
          onPress={() => navigation.navigate('MealReview')}
        />
      ) : (
        <Grid maxColumnCount={2} minCellDigits={14}>
          <Button
            compact
            icon={Camera}
            label={t('tile.photos')}
            onPress={() => navigation.navigate('Meal', {mode: 'photos'})}
          />
          <Button
            compact
            look="tinted"
            icon={Pencil}
            label={t('tile.describe')}
            onPress={() => navigation.navigate('Meal', {mode: 'text'})}
          />
        </Grid>
      )}
    </Card>
  );
}
