/** Browsers have only a coarse buzz, which would annoy. */
export function tapFinger(): void {}
