import {useNavigation} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from '../../../components/AccessNote';
import {Chip, ChipGroup} from '../../../components/Chip';
import {getTagIcon} from '../../../components/tagIcons';
import {useFormat} from '../../../contexts/CoreContext';
import {useTagsByDay} from '../../../hooks/tags';
import {useHasBreakOn} from '../../../hooks/today';
import {tagLabel} from '../../../lib/tags/tags';
import type {LocalDate} from '../../../models/time';
import {DayTagSheet} from './DayTagSheet';

interface Props {
  date: LocalDate;
}

/** A tag pauses nothing, so a day of sick leave offers a break until one covers it. */
function BreakOffer({date}: Props): ReactNode {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  return (
    useHasBreakOn(date).data === false && (
      <Note
        icon={Pause}
        text={t('tags.breakOffer')}
        link={t('tags.addBreak')}
        onPress={() =>
          navigation.navigate('Break', {start: date, reason: 'ill'})
        }
      />
    )
  );
}

export function DayTags({date}: Props): ReactElement {
  const {t} = useTranslation('today');
  const {calendar} = useFormat();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const tags =
    useTagsByDay(calendar.periodOf(date, 'week')).data?.get(date) ?? [];
  return (
    <>
      <ChipGroup>
        {tags.map(tag => (
          <Chip
            key={tag}
            icon={getTagIcon(tag)}
            label={tagLabel(tag)}
            name={t('tags.change', {tag: tagLabel(tag)})}
            onPress={() => setSheetOpen(true)}
          />
        ))}
        <Chip
          icon={Plus}
          color="ink"
          label={t('tags.add')}
          onPress={() => setSheetOpen(true)}
        />
      </ChipGroup>
      {tags.includes('sickLeave') && <BreakOffer date={date} />}
      {isSheetOpen && (
        <DayTagSheet
          date={date}
          tags={tags}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
