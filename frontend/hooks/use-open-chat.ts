// PENDING
/** Opens or reuses the chat and goes to it. Shows a refusal itself. */
export function useOpenChat(): (to: { userId: string; listingId?: string }) => Promise<void> {
  return async () => {};
}
