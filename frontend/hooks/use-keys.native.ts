/** Phones have no keyboard shortcuts. */
export function useKeys(_actions: Record<string, () => void>): void {}
