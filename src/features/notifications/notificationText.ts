import { i18n } from '../../i18n';
import type { PushMessage } from '../../platform/notifications';

/** What follows the actor's name, for example "commented on Positano". */
export function formatAction({
  type,
  placeName,
}: Pick<PushMessage, 'type' | 'placeName'>): string {
  return placeName
    ? i18n.t(`notifications:actions.${type}`, { placeName })
    : i18n.t(`notifications:actions.${type}_unnamed`);
}
