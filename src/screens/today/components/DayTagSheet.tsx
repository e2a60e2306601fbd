import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Chip, ChipGroup} from '../../../components/Chip';
import {FormSheet} from '../../../components/FormSheet';
import {TagField} from '../../../components/forms/TagField';
import {getTagIcon} from '../../../components/tagIcons';
import {useFormat} from '../../../contexts/CoreContext';
import {useSetDayTag, useTagList} from '../../../hooks/tags';
import {parseTag, tagLabel} from '../../../lib/tags/tags';
import type {LocalDate} from '../../../models/time';

interface Props {
  date: LocalDate;
  tags: readonly string[];
  onClose(): void;
}

/** Chips save as they are toggled. Typed text is saved by the footer button. */
export function DayTagSheet({date, tags, onClose}: Props): ReactElement {
  const {t} = useTranslation(['today', 'common']);
  const format = useFormat();
  const knownTags = useTagList().data?.map(({tag}) => tag) ?? [];
  const setDayTag = useSetDayTag();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const parsed = parseTag(text, knownTags);

  function submitText(): void {
    if (!hasText) {
      onClose();
    } else if (parsed.tag !== undefined) {
      setDayTag.mutate(
        {date, tag: parsed.tag, isTagged: true},
        {onSuccess: onClose},
      );
    }
  }

  return (
    <FormSheet
      title={t('tags.sheetTitle', {date: format.date(date, 'withWeekday')})}
      isDirty={hasText}
      onClose={onClose}
      footer={
        <Button
          label={t(hasText ? 'common:action.save' : 'common:action.done')}
          onPress={submitText}
        />
      }>
      <ChipGroup>
        {knownTags.map(tag => (
          <Chip
            key={tag}
            icon={getTagIcon(tag)}
            label={tagLabel(tag)}
            selected={tags.includes(tag)}
            onPress={() =>
              setDayTag.mutate({date, tag, isTagged: !tags.includes(tag)})
            }
          />
        ))}
      </ChipGroup>
      <TagField
        label={t('tags.custom')}
        value={text}
        error={hasText ? parsed.error : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </FormSheet>
  );
}
