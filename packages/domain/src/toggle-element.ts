/** Returns a copy of `list` without `element` if it has it, and with `element` appended if not. */
export function toggleElement<Item>(list: readonly Item[], element: Item): Item[] {
  return list.includes(element) ? list.filter((other) => other !== element) : [...list, element];
}
