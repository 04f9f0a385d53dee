import type { KeyValueStorage } from '../platform/device';

async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Reads every record whose key starts with `prefix`. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Value[]> {
  const entries = await storage.getMany(await listKeys(storage, prefix));
  return Object.values(entries)
    .filter(json => json !== null)
    .map(json => JSON.parse(json) as Value);
}

/** Writes each record under `prefix` followed by its id. */
export async function writeRecords(
  storage: KeyValueStorage,
  prefix: string,
  records: { id: string }[],
): Promise<void> {
  if (records.length > 0) {
    await storage.setMany(
      Object.fromEntries(
        records.map(record => [prefix + record.id, JSON.stringify(record)]),
      ),
    );
  }
}

export async function removeRecords(
  storage: KeyValueStorage,
  prefix: string,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    await storage.removeMany(ids.map(id => prefix + id));
  }
}

export async function removeAllRecords(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  await storage.removeMany(await listKeys(storage, prefix));
}

export function omitKey<Value>(
  record: Record<string, Value>,
  key: string,
): Record<string, Value> {
  const copy = { ...record };
  delete copy[key];
  return copy;
}
