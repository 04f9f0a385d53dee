import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load } from 'exifreader';

import { parseTimestamp } from './timestamps';
import type { CaptureTime } from './types';

/** exifreader recognises bare XMP only by this header, which is optional in a picture. */
const PACKET_HEADER = Uint8Array.from('<?xpacket begin=""?>', character =>
  character.charCodeAt(0),
);

/**
 * `xmpBlock` may begin with its container's label. `xmp:CreateDate` is not read,
 * since an editor may set it to the time of the export.
 */
export function readXmpTime(xmpBlock: Uint8Array): CaptureTime | null {
  const markup = xmpBlock.subarray(xmpBlock.indexOf('<'.charCodeAt(0)));
  const packet = new Uint8Array(PACKET_HEADER.length + markup.length);
  packet.set(PACKET_HEADER);
  packet.set(markup, PACKET_HEADER.length);
  const { xmp } = load(packet, {
    expanded: true,
    domParser: new DOMParser({ onError: onErrorStopParsing }),
  });
  return (
    parseTimestamp(xmp?.DateTimeOriginal?.description) ??
    parseTimestamp(xmp?.DateCreated?.description)
  );
}
