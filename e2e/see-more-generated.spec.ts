import fc from 'fast-check';
import { insertPost } from '../backend/testing/rows.ts';
import { expect, shown, test } from './support/fixtures.ts';
import { scrollListBy } from './support/scrolling.ts';

const COUNT = 240;

const repeated = (pieces: string[], separator: string, most: number) =>
  fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: most, size: 'max' })
    .map((chosen) => chosen.join(separator));
const WORDS = ['a', 'to', 'exam', 'notes', 'campus', 'Windhoek', 'pharmacology', '@ndapewa', 'N$ 1,200'];

const TEXTS = fc
  .sample(
    fc.oneof(
      repeated(WORDS, ' ', 60),
      repeated(WORDS, ' ', 170),
      repeated(['a', 'yes', 'Question 4'], '\n', 9),
      repeated([...WORDS, '\n', '\n\n'], ' ', 20),
      repeated(['iiii', 'mmmm', 'Wxyz'], '', 170),
      repeated(['notes', '/week-3', '?q=1', '%20'], '', 110).map((path) => `https://example.com/${path}`),
      repeated(['🎉', '👩🏾‍🎓', '🇳🇦', '❤️ '], '', 220),
      repeated(['ǁKaras', 'ǂNūkhoen', 'ǃGâi', 'ǀAe-ǁGams', 'ge'], ' ', 110),
      repeated(['مرحبا', 'بكم', 'في', 'الجامعة', 'שלום'], ' ', 150),
    ),
    { seed: 2027, numRuns: COUNT },
  )
  .map((text) => text.trim() || 'blank');

/** For each card that is drawn: its own state, and the lines that a plain copy of its whole text takes. */
function inspectCards() {
  return [...document.querySelectorAll('[data-testid=post-card]')].flatMap((card) => {
    const text = card.querySelector<HTMLElement>('[data-testid=post-text]')!;
    const { font, lineHeight, direction } = getComputedStyle(text);
    const copy = document.body.appendChild(document.createElement('div'));
    Object.assign(copy.style, {
      position: 'fixed',
      font,
      direction,
      whiteSpace: 'pre-wrap',
      overflowWrap: 'break-word',
    });
    copy.style.width = `${text.getBoundingClientRect().width}px`;
    copy.textContent = text.textContent;
    const linesOf = (node: HTMLElement) => Math.round(node.offsetHeight / parseFloat(lineHeight));
    const seen = {
      text: text.textContent,
      fullLines: linesOf(copy),
      drawnLines: linesOf(text),
      control: [...card.querySelectorAll('button')].some((button) => button.textContent === 'See more'),
    };
    copy.remove();
    return seen;
  });
}

for (const width of [320, 390, 768, 1280]) {
  test(`"See more" agrees with the full text's height for ${COUNT} generated posts at ${width} px`, async ({
    server,
    open,
  }) => {
    const student = await server.student();
    for (const text of TEXTS) await insertPost(server.ctx, student, { text });
    const page = await open(student, '/', { viewport: { width, height: 1600 } });
    await expect(shown(page.getByTestId('post-card')).first()).toBeVisible();

    const fullLines = new Map<string, number>();
    while (fullLines.size < new Set(TEXTS).size) {
      const cards = await page.evaluate(inspectCards);
      expect(
        cards.filter((card) => card.control !== card.fullLines > 5 || card.drawnLines !== Math.min(card.fullLines, 5)),
      ).toEqual([]);
      for (const card of cards) fullLines.set(card.text, card.fullLines);
      await scrollListBy(page, 1200);
    }
    expect(fullLines.size).toBeGreaterThanOrEqual(200);
    // The cases on each side of the fold are the ones that matter.
    for (const edge of [5, 6])
      expect([...fullLines.values()].filter((lines) => lines === edge).length).toBeGreaterThanOrEqual(5);
  });
}
