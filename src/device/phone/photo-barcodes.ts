import { type TurboModule, TurboModuleRegistry } from 'react-native';

// ios/Anteroom/PhotoBarcodes.m. Android's scanner pins an ML Kit pod that text recognition can't share.
interface PhotoBarcodes extends TurboModule {
  read(uri: string): Promise<string[]>;
}

export const barcodesInPhoto = (uri: string) =>
  TurboModuleRegistry.getEnforcing<PhotoBarcodes>('PhotoBarcodes').read(uri);
