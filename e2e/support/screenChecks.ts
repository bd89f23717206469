import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { MIN_TARGET_SIZE } from "../../src/ui/theme";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
/** Rules about the HTML document and the Tab key, neither of which a phone app has. */
const BROWSER_ONLY_RULES = ["document-title", "scrollable-region-focusable", "aria-hidden-focus"];
const TARGET_SELECTOR =
  "button, input, select, textarea, [role=button], [role=link], [role=switch], [role=tab], [role=slider]";
/** An email address and the longest test name can be wider than a whole line. */
const BREAKABLE_TEXT_PATTERN = /@|Brzęczyszczykiewicz/;

export async function expectNoAxeViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  // A `Select` lays an invisible picker over its visible label.
  expect.soft(findings.filter((finding) => !finding.startsWith("color-contrast: <select"))).toEqual([]);
}

export async function expectNoSmallTargets(page: Page): Promise<void> {
  const targets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  expect.soft(targets.filter((target) => target.size < MIN_TARGET_SIZE)).toEqual([]);
}

/** Fails on a word that is split across lines or runs off the screen. Scripts without spaces are not checked. */
export async function expectNoBrokenWords(page: Page, screenName: string): Promise<void> {
  const brokenWords = await page.evaluate((breakableTextPattern) => {
    const words: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent ?? "";
      // A one-line text ends in an ellipsis.
      const isSingleLine = node.parentElement && getComputedStyle(node.parentElement).whiteSpace === "nowrap";
      if (isSingleLine || breakableTextPattern.test(text)) continue;

      for (const match of text.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Armenian}]+/gu)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const rects = [...range.getClientRects()];
        const isSplit = new Set(rects.map(({ top }) => top)).size > 1;
        if (isSplit || rects.some(({ left, right }) => left < innerWidth && right > innerWidth)) words.push(match[0]);
      }
    }
    return words;
  }, BREAKABLE_TEXT_PATTERN);
  expect.soft(brokenWords, `broken words in screen=${screenName}`).toEqual([]);
}
