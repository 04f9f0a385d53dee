import type { Services } from '../../../platform/services';
import { getSyncClient } from '../../../sync';
import { storeRejection } from '../storedRejections';
import { inspectCopiedMedia } from './inspectCopiedMedia';

/** Inspects copied media without a mounted app, until `MediaImportHost` takes over. */
export function startHeadlessInspection(services: Services): void {
  const client = getSyncClient(services);
  client.steps.setMediaInspector(copied =>
    inspectCopiedMedia(client, services.fileSystem, copied, rejection =>
      storeRejection(services.storage, rejection),
    ),
  );
}
