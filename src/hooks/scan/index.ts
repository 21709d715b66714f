export { type CardCapture, useCardCapture } from './useCardCapture';
export { type ReadingFailure, usePhotoReading } from './usePhotoReading';
