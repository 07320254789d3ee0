// PENDING
/** How many chat messages are still waiting to be sent. */
export function useUnsentCount(): number {
  return 0;
}
