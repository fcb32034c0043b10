/** Returns `items` without `item` when it is present, and with it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export interface Section<Item> {
  key: string;
  data: Item[];
}

/** Groups adjacent `items` that have the same key, in the shape that `SectionList` takes. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Section<Item>[] {
  const sections: Section<Item>[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) {
      lastSection.data.push(item);
    } else {
      sections.push({key, data: [item]});
    }
  }
  return sections;
}
