import { LIMITS } from '@anteroom/contract';

export const SIGNATURE_PAD_PATH = '/pass/signature-pad.js';

/** Runs in the guest's browser. Without it the pad stays hidden, and a typed name signs. */
export const SIGNATURE_PAD_SCRIPT = `
for (const pad of document.querySelectorAll('.pad')) {
  const [sheet, ink, input, clear] = ['svg', 'path', 'input', 'button'].map(tag => pad.querySelector(tag));
  const { width, height } = sheet.viewBox.baseVal;
  const within = (value, most) => Math.round(Math.min(Math.max(value, 0), most));
  const show = drawing => ink.setAttribute('d', (input.value = drawing));
  const extend = (step, event) => {
    const box = sheet.getBoundingClientRect();
    const x = within(((event.clientX - box.left) / box.width) * width, width);
    const y = within(((event.clientY - box.top) / box.height) * height, height);
    const drawing = input.value + step + x + ' ' + y;
    if (drawing.length <= ${LIMITS.drawing}) show(drawing);
  };
  sheet.addEventListener('pointerdown', event => {
    sheet.setPointerCapture(event.pointerId);
    extend('M', event);
  });
  sheet.addEventListener('pointermove', event => {
    if (sheet.hasPointerCapture(event.pointerId)) extend('L', event);
  });
  clear.addEventListener('click', () => show(''));
  show(input.value);
  pad.hidden = false;
}
`;
