import { MAX_POST_IMAGES } from '@student-social/contract/limits';
import { newPost, type PostOrRemoved } from '@student-social/contract/posts';
import { isRemoved } from '@student-social/contract/removed';
import { cleanText } from '@student-social/contract/text';
import { useRef, useState } from 'react';
import { failedWith, messageOf } from '@/lib/api-error';
import type { Attachment } from '@/lib/attachment';
import { randomId } from '@/lib/random-id';
import { refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { askToConfirm, showToast } from '@/stores/overlays';
import { useOwnPostStore } from '@/stores/own-post';
import { EMPTY_DRAFT, usePostDraftStore, type PostDraft } from '@/stores/post-draft';
import { useAttachments, type Attachments } from './use-attachments';
import { useGo, useGoBack } from './use-go';

const EARLIER_TRY_ARRIVED = 'Your earlier try was posted after all, without these changes. They are still here';

interface Problem {
  /** What it shows beside. `post` is the button. */
  at: 'text' | 'media' | 'post';
  message: string;
  canRetry?: boolean;
}

export interface Composer {
  draft: PostDraft & { restored: boolean };
  problem: Problem | undefined;
  sending: boolean;
  uploads: Attachments;
  setText(text: string): void;
  attach(from: 'library' | 'camera'): Promise<void>;
  remove(attachment: Attachment): void;
  discard(): Promise<void>;
  send(): Promise<void>;
}

function textProblem(parsed: { error?: { issues: { message: string }[] } }): Problem | undefined {
  const message = parsed.error?.issues[0]?.message;
  return message === undefined ? undefined : { at: 'text', message };
}

function problemFrom(failure: unknown): Problem {
  const { text, media } = failedWith(failure, 'invalid') ? failure.fields : {};
  if (text) return { at: 'text', message: text };
  return {
    at: media ? 'media' : 'post',
    message: media ?? messageOf(failure),
    canRetry: !failedWith(failure, 'daily_limit'),
  };
}

function whyNoMoreMedia(attachments: Attachment[]): string | undefined {
  if (attachments.some(({ kind }) => kind === 'video')) return 'A post can have images or one video, not both';
  return attachments.length >= MAX_POST_IMAGES ? `A post can have at most ${MAX_POST_IMAGES} images` : undefined;
}

/** The new post's draft, which is kept on the device until it is posted or discarded. */
export function useComposer(): Composer {
  const draft = usePostDraftStore();
  const uploads = useAttachments('post');
  const go = useGo();
  const goBack = useGoBack();
  const [problem, setProblem] = useState<Problem>();
  const [sending, setSending] = useState(false);
  // State alone would let through a second tap in the same frame.
  const underWay = useRef(false);

  function edit(change: (current: PostDraft) => Partial<PostDraft>): void {
    setProblem(undefined);
    usePostDraftStore.setState(change);
  }

  function clear(): void {
    uploads.discard(usePostDraftStore.getState().attachments);
    edit(() => EMPTY_DRAFT);
  }

  async function attach(from: 'library' | 'camera'): Promise<void> {
    const { attachments } = draft;
    const refusal = whyNoMoreMedia(attachments);
    if (refusal) return setProblem({ at: 'media', message: refusal });
    const picked = await uploads.pick({
      from,
      max: MAX_POST_IMAGES - attachments.length,
      video: attachments.length === 0,
    });
    if (picked.length > 0) edit((current) => ({ attachments: [...current.attachments, ...picked] }));
  }

  function remove(attachment: Attachment): void {
    if (underWay.current) return;
    edit(({ attachments }) => ({ attachments: attachments.filter(({ key }) => key !== attachment.key) }));
    uploads.discard([attachment]);
  }

  async function discard(): Promise<void> {
    const question = { title: 'Discard this draft?', message: "It can't be brought back.", confirmLabel: 'Discard' };
    if (await askToConfirm({ ...question, danger: true })) clear();
  }

  function finish(post: PostOrRemoved): void {
    const { text, attachments } = usePostDraftStore.getState();
    if (!isRemoved(post)) useOwnPostStore.setState({ post });
    void refetchRoutes('GET /users/:id/posts', 'GET /campuses/activity');

    if (isRemoved(post) || post.text !== cleanText(text) || post.media.length !== attachments.length) {
      usePostDraftStore.setState({ clientId: null });
      return setProblem({ at: 'post', message: EARLIER_TRY_ARRIVED });
    }
    clear();
    showToast('Posted', { label: 'View', run: () => go.navigate('PostDetail', { id: post.id }) });
    if (go.isFocused()) goBack();
  }

  async function publish({ text, attachments, clientId: earlierId }: PostDraft): Promise<void> {
    let tryId = earlierId ?? randomId();
    // A draft discarded or signed out of while it was being sent is no longer this one.
    const stillDrafted = (): boolean => usePostDraftStore.getState().clientId === tryId;
    usePostDraftStore.setState({ clientId: tryId });
    const post = await uploads.publish({
      attachments,
      clientId: tryId,
      keepClientId(clientId) {
        if (stillDrafted()) usePostDraftStore.setState({ clientId });
        tryId = clientId;
      },
      create: async (media, clientId) =>
        stillDrafted() ? callApi('POST /posts', { body: { text, media, clientId } }) : null,
    });
    if (post && stillDrafted()) finish(post);
  }

  async function send(): Promise<void> {
    if (underWay.current) return;
    const invalid = textProblem(
      newPost.safeParse({ text: draft.text, media: draft.attachments.map(({ kind }) => kind) }),
    );
    setProblem(invalid);
    if (invalid) return;

    underWay.current = true;
    setSending(true);
    await publish(draft).catch((failure: unknown) => setProblem(problemFrom(failure)));
    underWay.current = false;
    setSending(false);
  }

  return {
    draft,
    problem: textProblem(newPost.shape.text.safeParse(draft.text)) ?? problem,
    sending,
    uploads,
    setText: (text) => edit(() => ({ text })),
    attach,
    remove,
    discard,
    send,
  };
}
