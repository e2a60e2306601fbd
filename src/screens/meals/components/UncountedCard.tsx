import {useNavigation} from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useRemovePhoto, useUpdateDraft} from '../../../hooks/meals';
import {unique} from '../../../lib/collections';
import type {MealDraft, MealItem} from '../../../models/meal';
import {ItemSheet} from './ItemSheet';

/** The words and photos that gave no item, each with a way to add it. */
export function UncountedCard({draft}: {draft: MealDraft}): ReactNode {
  const {t} = useTranslation('meals');
  const navigation = useNavigation();
  const {mutate: updateDraft} = useUpdateDraft();
  const {mutate: removePhoto} = useRemovePhoto();
  const [editedPhrase, setEditedPhrase] = useState<string>();

  function resolvePhrase(...added: MealItem[]): void {
    updateDraft(({items, unmatched}) => ({
      items: [...items, ...added],
      unmatched: unmatched.filter(phrase => phrase !== editedPhrase),
    }));
    setEditedPhrase(undefined);
  }

  function describePhoto(uri: string): void {
    removePhoto(uri);
    navigation.navigate('Meal', {mode: 'text'});
  }

  return (
    draft.unmatched.length + draft.unreadPhotos.length > 0 && (
      <Card padding="rows" title={t('review.uncounted')}>
        {unique(draft.unmatched).map(phrase => (
          <Row
            key={phrase}
            icon={CircleQuestionMark}
            color="caution"
            title={phrase}
            subtitle={t('review.unmatched')}
            onPress={() => setEditedPhrase(phrase)}
          />
        ))}
        {draft.unreadPhotos.map((uri, index) => (
          <View key={index} className="flex-row items-center gap-2.5">
            <Image
              aria-hidden
              source={{uri}}
              resizeMethod="resize"
              className="h-9 w-9 rounded-md"
            />
            <View className="flex-1">
              <Row
                title={t('review.unreadPhoto')}
                subtitle={t('review.unreadPhotoHint')}
                onPress={() => describePhoto(uri)}
              />
            </View>
          </View>
        ))}
        {editedPhrase !== undefined && (
          <ItemSheet
            initialName={editedPhrase}
            onSave={resolvePhrase}
            onRemove={resolvePhrase}
            onClose={() => setEditedPhrase(undefined)}
          />
        )}
      </Card>
    )
  );
}
