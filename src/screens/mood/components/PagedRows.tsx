import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';

const PAGE_SIZE = 20;

interface Props<Item> {
  items: readonly Item[];
  initialCount: number;
  renderItem(item: Item): ReactElement;
}

/** Renders the first `initialCount` items, and one more page for each press of its button. */
export function PagedRows<Item>({
  items,
  initialCount,
  renderItem,
}: Props<Item>): ReactElement {
  const {t} = useTranslation('log');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          compact
          look="tinted"
          className="mb-2.5 mt-1.5"
          label={t('mood.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
