import type { Page } from '@sorrel/contracts';
import type { InfiniteData } from '@tanstack/react-query';

interface CursorPaging {
  initialPageParam: string | undefined;
  getNextPageParam: (page: { nextCursor: string | null }) => string | null;
}

/** `useInfiniteQuery` options for a list route. `pageParam` is the route's `cursor`. */
export const CURSOR_PAGING: CursorPaging = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string }) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchPage({});
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchPage({ cursor: page.nextCursor });
    items.push(...page.items);
  }
  return items;
}
