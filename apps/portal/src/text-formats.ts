import { formatNumber } from '@sorrel/domain';

const LIST_FORMAT = new Intl.ListFormat('en-US');

/** "milk, soy, and eggs" */
export function formatList(values: readonly string[]): string {
  return LIST_FORMAT.format(values);
}

/** "1 change" or "1,200 changes". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
