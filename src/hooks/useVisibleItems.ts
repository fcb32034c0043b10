import {useState} from 'react';

const BATCH_SIZE = 10;

export interface VisibleItems<Item> {
  items: Item[];
  hiddenCount: number;
  showMore: () => void;
}

/** Reveals `allItems` in batches, for a list inside a scroll view, where it cannot be virtualized. */
export function useVisibleItems<Item>(allItems: Item[]): VisibleItems<Item> {
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);
  const items = allItems.slice(0, visibleCount);
  return {
    items,
    hiddenCount: allItems.length - items.length,
    showMore: () => setVisibleCount(visibleCount + BATCH_SIZE),
  };
}
