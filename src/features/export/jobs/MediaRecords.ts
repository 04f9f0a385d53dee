import type { KeyValueStorage } from '../../../platform/device';

/** Stores one value per medium, so that a write costs the same in any trip. */
export class MediaRecords<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  async readRecords(mediaIds: string[]): Promise<Map<string, Value>> {
    const values = await this.storage.getMany(
      mediaIds.map(mediaId => this.getKey(mediaId)),
    );
    const records = new Map<string, Value>();
    for (const mediaId of mediaIds) {
      const json = values[this.getKey(mediaId)];
      if (json) {
        records.set(mediaId, JSON.parse(json) as Value);
      }
    }
    return records;
  }

  writeRecord(mediaId: string, value: Value): Promise<void> {
    return this.storage.setItem(this.getKey(mediaId), JSON.stringify(value));
  }

  removeRecords(mediaIds: string[]): Promise<void> {
    return this.storage.removeMany(mediaIds.map(id => this.getKey(id)));
  }

  private getKey(mediaId: string): string {
    return `${this.keyPrefix}:${mediaId}`;
  }
}
