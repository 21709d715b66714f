import { expect } from 'vitest';
import { WIDE } from '../browser';
import { COLOUR_RULES, overflows, violations, WCAG_AA } from './inspect';
import type { Walker } from './walker';

export const SMALLEST = { width: 320, height: 720 };

export const themes = [
  { theme: 'dark', rules: WCAG_AA },
  { theme: 'light', rules: COLOUR_RULES },
] as const;

export async function inspect(walker: Walker, name: string, rules: string[]) {
  const { page } = walker;
  // Starting at the width that the page has saves every other resize.
  const isWide = page.viewportSize()?.width === WIDE.width;
  for (const size of isWide ? [WIDE, SMALLEST] : [SMALLEST, WIDE]) {
    await walker.resize(size);
    const faults = [
      ...(await violations(page, rules)),
      ...(await overflows(page)),
      ...walker.takeComplaints(),
    ];
    expect.soft(faults, `${name} at ${size.width} px`).toEqual([]);
  }
}

export async function turnLight({ page, open }: Walker) {
  await open('settings');
  await page.getByRole('switch', { name: 'Dark mode' }).click();
  await page.getByRole('switch', { checked: false }).waitFor();
}
