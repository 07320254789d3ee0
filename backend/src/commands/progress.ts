export type Report = (line: string) => void;

const EVERY_MS = 1000;

/** Prints at most one line a second, so that long work shows life without flooding a log. */
export function progressPrinter(): Report {
  let printedAt = Date.now();
  return (line) => {
    if (Date.now() - printedAt < EVERY_MS) return;
    printedAt = Date.now();
    console.log(`  ${line}`);
  };
}
