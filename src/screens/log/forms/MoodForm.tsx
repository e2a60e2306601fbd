import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LiveText} from '../../../components/Announcements';
import {MomentField} from '../../../components/forms/MomentField';
import {Slider} from '../../../components/forms/Slider';
import {IconButton} from '../../../components/IconButton';
import {Segmented} from '../../../components/Segmented';
import {useEntryForm} from '../../../hooks/useEntryForm';
import {MOOD_FORM} from '../../../lib/log/forms/moodForm';
import {
  classifyValence,
  getClassValence,
  getMoodAssociationName,
  getMoodLabelName,
  getMoodName,
} from '../../../lib/mood/mood';
import {suggestLabels} from '../../../lib/mood/suggestLabels';
import {
  MOOD_ASSOCIATIONS,
  MOOD_CLASSES,
  MOOD_LABELS,
  type MoodAssociation,
} from '../../../models/mood';
import {MoodFace} from '../../mood/components/MoodFace';
import {ChoiceChips} from './ChoiceChips';
import {FormFrame, type FormProps} from './FormFrame';

const KINDS = ['moment', 'day'] as const;
const COMMON_ASSOCIATIONS: MoodAssociation[] = [
  'family',
  'fitness',
  'friends',
  'health',
  'partner',
  'work',
];

export function MoodForm(props: FormProps): ReactElement {
  const {t} = useTranslation('log');
  const navigation = useNavigation();
  const form = useEntryForm(MOOD_FORM, props);
  const {draft, errors, update} = form;
  const historyButton = (
    <IconButton
      icon={History}
      label={t('mood.history')}
      onPress={() => navigation.navigate('Mood', undefined, {pop: true})}
    />
  );
  return (
    <FormFrame
      {...props}
      title={t('mood.checkInTitle')}
      form={form}
      actions={!props.original && historyButton}>
      <Segmented
        label={t('mood.kindLabel')}
        segments={KINDS.map(kind => ({
          value: kind,
          label: t(`mood.kind.${kind}`),
        }))}
        value={draft.kind}
        onChange={kind => update({kind})}
      />
      <View className="gap-1">
        <View className="items-center gap-2.5">
          <MoodFace valence={draft.valence} size={104} />
          <LiveText variant="heading" className="text-center">
            {getMoodName(draft.valence)}
          </LiveText>
        </View>
        <Slider
          name={t('mood.scale')}
          min={0}
          max={MOOD_CLASSES.length - 1}
          step={1}
          value={MOOD_CLASSES.indexOf(classifyValence(draft.valence))}
          onChange={index =>
            update({valence: getClassValence(MOOD_CLASSES[index])})
          }
        />
      </View>
      <ChoiceChips
        label={t('mood.labels')}
        expandLabel={t('mood.moreLabels')}
        options={MOOD_LABELS}
        suggested={suggestLabels(draft.valence)}
        selected={draft.labels}
        getName={getMoodLabelName}
        onChange={labels => update({labels})}
      />
      <ChoiceChips
        label={t('mood.associations')}
        expandLabel={t('mood.moreAssociations')}
        options={MOOD_ASSOCIATIONS}
        suggested={COMMON_ASSOCIATIONS}
        selected={draft.associations}
        getName={getMoodAssociationName}
        onChange={associations => update({associations})}
      />
      <MomentField
        value={draft.time}
        error={errors.time}
        onChange={time => update({time})}
      />
    </FormFrame>
  );
}
