import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const PAGE_ROW_COUNT = 20;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  initialCount: number;
  renderItem(item: Item, index: number): ReactElement;
}

/** Shows the first rows of a list within a scrolling page, and a button that adds a page of further rows. */
export function ExpandableRows<Item>({ items, initialCount, renderItem }: ExpandableRowsProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={t('common.showMore', { count: hiddenCount })}
          variant="plain"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
