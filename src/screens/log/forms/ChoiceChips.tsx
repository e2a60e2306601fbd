import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {Chip, ChipGroup} from '../../../components/Chip';
import {compareText, unique} from '../../../lib/collections';

interface Props<Id> {
  label: string;
  expandLabel: string;
  options: readonly Id[];
  /** Listed, with the selected options, until the user expands the group. */
  suggested: readonly Id[];
  selected: Id[];
  getName(id: Id): string;
  onChange(selected: Id[]): void;
}

/** A multiple choice among many options, in alphabetical order. */
export function ChoiceChips<Id extends string>({
  label,
  expandLabel,
  options,
  suggested,
  selected,
  getName,
  onChange,
}: Props<Id>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visible = unique(
    isExpanded ? options : [...suggested, ...selected],
  ).sort((a, b) => compareText(getName(a), getName(b)));
  const toggle = (id: Id): void =>
    onChange(
      selected.includes(id)
        ? selected.filter(other => other !== id)
        : [...selected, id],
    );
  return (
    <ChipGroup label={label}>
      {visible.map(id => (
        <Chip
          key={id}
          label={getName(id)}
          selected={selected.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
      {!isExpanded && (
        <Chip
          icon={Plus}
          label={expandLabel}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}
