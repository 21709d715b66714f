import type { Attention } from './attention';
import type { BackgroundService } from './background-service';
import type { BarcodeCamera } from './barcode-camera';
import type { CardCamera } from './card-camera';
import type { FilePicker } from './file-picker';
import type { Locale } from './locale';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Page } from './page';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { Print } from './print';
import type { PushChannel } from './push-channel';
import type { Random } from './random';
import type { Secrets } from './secrets';
import type { Share } from './share';
import type { Splash } from './splash';
import type { Store } from './store';
import type { TextRecognition } from './text-recognition';
import type { Traits } from './traits';
import type { Updates } from './updates';
import type { WindowOverlay } from './window-overlay';

/** All that the app asks of what it runs on. Each entry point hands one in. */
export interface Device {
  secrets: Secrets;
  /** What belongs to the signed-in user. Signing out clears it. */
  cache: Store;
  /** What outlives a sign-out, such as the language and the server. */
  preferences: Store;
  network: Network;
  locale: Locale;
  permissions: Permissions;
  splash: Splash;
  random: Random;
  share: Share;
  print: Print;
  cardCamera: CardCamera;
  textRecognition: TextRecognition;
  notifications: Notifications;
  attention: Attention;
  /** Absent unless an operator hands one in. */
  pushChannel?: PushChannel;
  /** Android only. */
  backgroundService?: BackgroundService;
  barcodeCamera: BarcodeCamera;
  filePicker: FilePicker;
  pickers: Pickers;
  /** iOS only, where a modal that closes under another stays up unseen and takes every touch. */
  WindowOverlay?: WindowOverlay;
  /** Absent where an app store delivers releases. */
  updates?: Updates;
  /** Browsers only. */
  page?: Page;
  traits: Traits;
}
