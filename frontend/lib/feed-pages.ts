import type { Page } from '@student-social/contract/common';

interface Identified {
  id: string;
}

function pagesHold(pages: Page<Identified>[], id: string): boolean {
  return pages.some(({ items }) => items.some((item) => item.id === id));
}

/** The loaded posts that are missing from the stretch that the newest page covers: deleted, or now behind a block. */
export function goneFrom(pages: Page<Identified>[], newest: Page<Identified>): string[] {
  const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
  const stands = ids.map((id) => pagesHold([newest], id));
  const coveredCount = newest.nextCursor === null ? ids.length : stands.lastIndexOf(true) + 1;
  return ids.slice(0, coveredCount).filter((_, index) => !stands[index]);
}

/** Brings loaded pages up to date with the newest page, and adds nothing to them, so that the reader keeps their place. */
export function updateInPlace<Item extends Identified>(pages: Page<Item>[], newest: Page<Item>): Page<Item>[] {
  const fresh = new Map(newest.items.map((item) => [item.id, item]));
  const gone = goneFrom(pages, newest);
  return pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => !gone.includes(id)).map((item) => fresh.get(item.id) ?? item),
  }));
}

export function putFirst<Item extends Identified>(pages: Page<Item>[], item: Item): Page<Item>[] {
  if (pagesHold(pages, item.id)) return pages;
  return pages.map((page, index) => (index === 0 ? { ...page, items: [item, ...page.items] } : page));
}
