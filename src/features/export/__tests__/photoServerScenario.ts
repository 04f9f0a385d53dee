import { createExportScenario } from '../../../../dev/testing/exportScenario';
import { getSyncClient } from '../../../sync';
import { getExporter } from '../Exporter';

export function isUpload({ path }) {
  return path === '/api/assets';
}

/** An export scenario whose photo server is set up, with shortcuts for its export. */
export async function createPhotoServerScenario(options) {
  const scenario = await createExportScenario(options);
  const { photoServer } = scenario;
  await scenario.connection.saveConfig(scenario.config);
  const countUploads = () => photoServer.requests.filter(isUpload).length;

  return Object.assign(scenario, {
    countUploads,
    exportTrip: () => scenario.photoServerExport.exportTrip(),
    getJobState: () => scenario.photoServerExport.job.store.getState(),
    listAlbums: () =>
      photoServer.albums.map(album => [album.albumName, album.assetIds.length]),

    listStatuses() {
      const { results } = scenario.photoServerExport.store.getState();
      return scenario.mediaIds.map(id => results.get(id)?.status);
    },

    setUploadFault(uploadNumber, getFault) {
      photoServer.getFault = request =>
        isUpload(request) && countUploads() === uploadNumber
          ? getFault()
          : null;
    },

    async restartApp() {
      scenario.client.stop();
      const services = { ...scenario.services };
      scenario.client = getSyncClient(services);
      await scenario.client.start();
      Object.assign(
        scenario,
        getExporter(services).getTripExports(scenario.tripId),
      );
    },
  });
}
