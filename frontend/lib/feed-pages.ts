import type { Page } from '@student-social/contract/common';

interface Identified {
  id: string;
}

function pagesHold(pages: Page<Identified>[], id: string): boolean {
  return pages.some(({ items }) => items.some((item) => item.id === id));
}

/**
 * Brings loaded pages up to date with the newest page, and adds nothing to them, so that the reader keeps their place.
 * A loaded post that is missing from the stretch that the newest page covers is gone.
 */
export function updateInPlace<Item extends Identified>(pages: Page<Item>[], newest: Page<Item>): Page<Item>[] {
  const fresh = new Map(newest.items.map((item) => [item.id, item]));
  const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
  const coveredCount = newest.nextCursor === null ? ids.length : ids.map((id) => fresh.has(id)).lastIndexOf(true) + 1;
  const covered = new Set(ids.slice(0, coveredCount));
  return pages.map((page) => ({
    ...page,
    items: page.items.flatMap((item) => (covered.has(item.id) ? (fresh.get(item.id) ?? []) : item)),
  }));
}

export function putFirst<Item extends Identified>(pages: Page<Item>[], item: Item): Page<Item>[] {
  if (pagesHold(pages, item.id)) return pages;
  return pages.map((page, index) => (index === 0 ? { ...page, items: [item, ...page.items] } : page));
}
