import type { CardCamera } from '../../src/device';
import { photoOf } from './card-photo';
import { CardViewfinder } from './CardViewfinder';

export const cardCamera: CardCamera = {
  Viewfinder: CardViewfinder,
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file && photoOf(file));
      });
      input.addEventListener('cancel', () => resolve(undefined));
      input.click();
    }),
};
