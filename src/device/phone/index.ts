export { LabelEasel } from './LabelEasel';
export { createPhoneDevice } from './phone-device';
