import type { CardCamera } from '../../src/device';
import { photoOf } from './card-photo';
import { CardViewfinder } from './CardViewfinder';
import { chooseFile } from './choose-file';

export const cardCamera: CardCamera = {
  Viewfinder: CardViewfinder,
  pick: () => chooseFile('image/*').then(file => file && photoOf(file)),
};
