import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load } from 'exifreader';

import { parseTimestamp } from './timestamps';
import type { CaptureTime } from './types';

const toByte = (character: string): number => character.charCodeAt(0);

/** exifreader recognises bare XMP only by this header, which is optional in a picture. */
const PACKET_HEADER = Uint8Array.from('<?xpacket begin=""?>', toByte);

/** Drops the container's label, leading `<?…?>` declarations and trailing padding. */
function trimToMarkup(xmpBlock: Uint8Array): Uint8Array {
  const startIndex = xmpBlock.findIndex(
    (byte, index) =>
      byte === toByte('<') && xmpBlock[index + 1] !== toByte('?'),
  );
  return xmpBlock.subarray(startIndex, xmpBlock.lastIndexOf(toByte('>')) + 1);
}

/** `xmp:CreateDate` is not read, since an editor may set it to the time of the export. */
export function readXmpTime(xmpBlock: Uint8Array): CaptureTime | null {
  const markup = trimToMarkup(xmpBlock);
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
