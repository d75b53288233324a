import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  // A phone scrolls a view for a hardware keyboard or a screen reader without a focusable child.
  rules: {'scrollable-region-focusable': {enabled: false}},
};

async function listViolations(page: Page): Promise<string[]> {
  const {violations} = await page.evaluate(options => window.axe.run(options), AXE_OPTIONS);
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${failureSummary}\n${html.slice(0, 300)}`),
  );
}

/** Polls, because text has too little contrast while it fades in. */
export async function expectNoAccessibilityViolations(
  page: Page,
  screenName: string,
): Promise<void> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  await expect
    .configure({soft: true})
    .poll(() => listViolations(page), {message: `accessibility violations in ${screenName}`})
    .toEqual([]);
}
