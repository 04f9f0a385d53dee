import { selectLeadCapture } from '../../../domain/placement';
import type { Position } from '../../../domain/types';
import { usePendingMedia, useStepDraft } from '../../../hooks';
import type { PositionSource } from '../components/PlacementCard';

interface PlacementSource {
  positionSource: PositionSource;
  /** The position that the media of an unsent step state. */
  mediaPosition: Position | null;
  /** An unsent step has media, none with a date, and the author has set none. */
  needsTime: boolean;
}

export function usePlacementSource(stepId: string): PlacementSource {
  const draft = useStepDraft(stepId);
  const pendingMedia = usePendingMedia(stepId);
  if (!draft) {
    return { positionSource: 'stored', mediaPosition: null, needsTime: false };
  }
  const details = pendingMedia.flatMap(pending => pending.details ?? []);
  const { position, captureTime } = selectLeadCapture(details);
  const leadKind = details.find(item => item.position === position)?.kind;
  const isAllRead =
    details.length > 0 && details.length === pendingMedia.length;

  return {
    positionSource: draft.isPositionManual ? 'manual' : (leadKind ?? 'photo'),
    mediaPosition: position,
    needsTime: isAllRead && !captureTime && !draft.isTimeManual,
  };
}
