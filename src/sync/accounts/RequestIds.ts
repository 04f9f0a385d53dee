import { v4 as createUuid } from 'uuid';

/** Repeats the id of a request whose reply may have been lost. */
export class RequestIds {
  private readonly idsByKey = new Map<string, string>();

  async sendWithRequestId<Reply>(
    key: string,
    sendRequest: (requestId: string) => Promise<Reply>,
  ): Promise<Reply> {
    const requestId = this.idsByKey.get(key) ?? createUuid();
    this.idsByKey.set(key, requestId);
    const reply = await sendRequest(requestId);
    this.idsByKey.delete(key);
    return reply;
  }
}
