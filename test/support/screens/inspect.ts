import axe from 'axe-core';
import type { Page } from 'playwright-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

export const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The rules whose outcome a theme can change. */
export const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

export async function violations(page: Page, runOnly: string[]) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async only => {
    const found = await window.axe.run({
      runOnly: only,
      resultTypes: ['violations'],
      preload: false,
    });
    return found.violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class=".*?"/g, '')}`),
    );
  }, runOnly);
}

/** The words and controls that stick out at either side, but for those in a row made to scroll. */
export const overflows = (page: Page) =>
  page.evaluate(() =>
    [...document.body.querySelectorAll('*')].flatMap(element => {
      const matters =
        element.matches('input, select, textarea, button, img, [tabindex]') ||
        [...element.childNodes].some(node => node.nodeValue?.trim());
      if (!matters || !element.checkVisibility({ visibilityProperty: true })) {
        return [];
      }
      for (let at = element.parentElement; at; at = at.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(at);
        if (overflowX === 'auto' && overflowY === 'hidden') return [];
      }
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1
        ? [`overflows: ${element.ariaLabel ?? element.textContent}`]
        : [];
    }),
  );
