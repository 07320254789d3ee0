import type { Page, Place } from '@student-social/contract/common';
import type { Post, PostOrRemoved } from '@student-social/contract/posts';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { messageOf } from '@/lib/api-error';
import { goneFrom, putFirst, updateInPlace } from '@/lib/feed-pages';
import { placeHolds } from '@/lib/places';
import { dropCached, refetchIfAged } from '@/services/cache';
import { callApi } from '@/services/http';
import { queryClient, queryKeyOf } from '@/services/query-client';
import { showToast } from '@/stores/overlays';
import { useOwnPostStore } from '@/stores/own-post';
import { useCampuses } from './use-campuses';
import { useNewPosts } from './use-new-posts';
import { useOnline } from './use-online';
import { showOnlyPage, usePaged, type Paged } from './use-paged';

type Pages = Page<PostOrRemoved>[];

export interface Feed extends Paged<PostOrRemoved> {
  hasNewPosts: boolean;
}

interface Options {
  /** This feed is the one on show, and not one that waits behind another filter. */
  active: boolean;
  isAtTop(): boolean;
  goToTop(): void;
}

const onCacheChange = (listener: () => void): (() => void) => queryClient.getQueryCache().subscribe(listener);

/**
 * A place's posts, which never move under the reader. The cache fetches only the very first page by itself. After
 * that, a feed that is out of date (reopened, restored from the device, or named in `refetchRoutes`) costs one
 * request: at its top it shows the newest page, and further down it keeps its place and reports new posts.
 */
export function useFeed(query: Place & { limit?: number }, { active, isAtTop, goToTop }: Options): Feed {
  const queryKey = queryKeyOf('GET /posts', { query });
  const list = usePaged('GET /posts', { query }, { enabled: ({ state }) => state.data === undefined });
  const newPosts = useNewPosts(query, list.items, active && !list.loading);
  const campuses = useCampuses();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const outOfDate = useSyncExternalStore(onCacheChange, () => {
    const state = queryClient.getQueryState(queryKey);
    return state?.data !== undefined && state.isInvalidated;
  });

  function changePages(change: (pages: Pages) => Pages): void {
    queryClient.setQueryData<InfiniteData<Pages[number]>>(
      queryKey,
      (data) => data && { ...data, pages: change(data.pages) },
    );
  }

  async function loadNewest(mayReplace: () => boolean): Promise<void> {
    const announced = newPosts.ids;
    const page = await callApi('GET /posts', { query });
    // A post that has gone must not open from its own page's copy, or wait under another filter.
    const gone = goneFrom(queryClient.getQueryData<InfiniteData<Pages[number]>>(queryKey)?.pages ?? [], page);
    if (gone.length > 0) dropCached((record) => gone.includes(record.id as string));
    if (mayReplace()) {
      await showOnlyPage(queryKey, page);
      newPosts.forget(announced);
    } else {
      changePages((pages) => updateInPlace(pages, page));
      newPosts.note(page.items.slice(0, 1).map(({ id }) => id));
    }
  }

  async function refresh(): Promise<void> {
    goToTop();
    if (refreshing) return;
    setRefreshing(true);
    refetchIfAged('GET /stories/authors');
    await loadNewest(() => true).catch((failure: unknown) => showToast(messageOf(failure)));
    setRefreshing(false);
  }

  // A failure leaves the cached posts on show and out of date, to be tried again on reconnect.
  const catchUp = useEffectEvent(() => void loadNewest(isAtTop).catch(() => undefined));
  useEffect(() => {
    if (outOfDate && active && online) catchUp();
  }, [outOfDate, active, online]);

  const markOutOfDate = useEffectEvent(() => queryClient.getQueryCache().find({ queryKey })?.invalidate());
  const showOwnPost = useEffectEvent((post: Post) => {
    if (!campuses.some((campus) => campus.id === post.campusId && placeHolds(query, campus))) return;
    if (active) {
      goToTop();
      changePages((pages) => putFirst(pages, post));
    }
    markOutOfDate();
  });
  useEffect(() => {
    markOutOfDate();
    return useOwnPostStore.subscribe(({ post }) => post && showOwnPost(post));
  }, []);

  return { ...list, refreshing, refresh, hasNewPosts: !list.loading && newPosts.ids.length > 0 };
}
