import { DateTimePicker } from './DateTimePicker';
import { QrScanner } from './QrScanner';
import { RouteMap } from './RouteMap';
import { VideoPlayer } from './VideoPlayer';

/** The browser's stand-ins for the components in `Services`. */
export const browserComponents = {
  DateTimePicker,
  QrScanner,
  RouteMap,
  VideoPlayer,
};
