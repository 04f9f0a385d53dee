export { findExceededLimit, inspectMedia } from './inspectMedia';
export { isPlausibleTime } from './timestamps';
export type {
  Capture,
  CaptureTime,
  MediaInspection,
  MediaMetadata,
  RejectionReason,
} from './types';
