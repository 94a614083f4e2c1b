/** Returns a copy of `items` with `item` at `targetIndex`, or at the end if that is out of range. */
export function moveItem<Item>(items: readonly Item[], item: Item, targetIndex: number): Item[] {
  const otherItems = items.filter((other) => other !== item);
  otherItems.splice(targetIndex, 0, item);
  return otherItems;
}
