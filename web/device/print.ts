import { createRoot } from 'react-dom/client';
import type { Print } from '../../src/device';

let clearLastSheet = () => {};

/** page.css keeps the sheet off the screen, and prints nothing else. */
function layOutSheet(pageRules: string, onClear?: () => void): HTMLElement {
  clearLastSheet();
  const page = document.createElement('style');
  page.textContent = `@page { ${pageRules} }`;
  const sheet = document.createElement('div');
  sheet.id = 'print-sheet';
  sheet.ariaHidden = 'true';
  document.body.append(page, sheet);
  clearLastSheet = () => {
    onClear?.();
    page.remove();
    sheet.remove();
  };
  return sheet;
}

// Text is fitted by measuring it, so no font may arrive afterwards.
async function loadFonts() {
  await Promise.allSettled([...document.fonts].map(font => font.load()));
}

function openDialog() {
  window.print();
  // Mobile browsers fire `afterprint` before they have drawn the page.
  for (const event of ['pointerdown', 'keydown']) {
    window.addEventListener(event, clearLastSheet, {
      once: true,
      capture: true,
    });
  }
}

export const print: Print = {
  async label({ widthMm, heightMm, draw }) {
    await loadFonts();
    const root = createRoot(
      layOutSheet(`size: ${widthMm}mm ${heightMm}mm; margin: 0`, () =>
        root.unmount(),
      ),
    );
    await new Promise<void>(onReady =>
      root.render(draw({ pointsPerMm: 96 / 25.4, onReady })),
    );
    openDialog();
  },
  async document({ html }) {
    await loadFonts();
    layOutSheet('margin: 15mm').attachShadow({ mode: 'open' }).innerHTML = html;
    openDialog();
  },
};
