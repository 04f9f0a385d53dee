import { validate as isUuid } from 'uuid';

import { ApiError } from '../../api';

/** Trip and user ids name storage keys and directories, and any server can send one. */
export function assertUuid(id: string): void {
  if (!isUuid(id)) {
    throw new ApiError('unexpected_response', `Id ${id} is not a UUID`);
  }
}
