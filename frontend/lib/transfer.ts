export interface TransferOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export interface TransferAnswer {
  status: number;
  body: string;
}
