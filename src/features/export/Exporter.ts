import type { Services } from '../../platform/services';
import { getSyncClient } from '../../sync';
import { LibraryAlbum } from './album/LibraryAlbum';
import { OfflineAlbum } from './album/OfflineAlbum';
import { PhotoServerConnection } from './photoServer/PhotoServerConnection';
import { PhotoServerExport } from './photoServer/PhotoServerExport';

interface TripExports {
  offlineAlbum: OfflineAlbum;
  libraryAlbum: LibraryAlbum;
  photoServerExport: PhotoServerExport;
}

/** Owns the exports outside React, so that they outlive the Export screen. */
class Exporter {
  readonly connection: PhotoServerConnection;
  private readonly exportsByTripId = new Map<string, TripExports>();

  constructor(private readonly services: Services) {
    this.connection = new PhotoServerConnection(services);
  }

  getTripExports(tripId: string): TripExports {
    const { services } = this;
    const context = { services, client: getSyncClient(services), tripId };
    const tripExports = this.exportsByTripId.get(tripId) ?? {
      offlineAlbum: new OfflineAlbum(context),
      libraryAlbum: new LibraryAlbum(services, tripId),
      photoServerExport: new PhotoServerExport(context, this.connection),
    };
    this.exportsByTripId.set(tripId, tripExports);
    return tripExports;
  }
}

const exportersByServices = new WeakMap<Services, Exporter>();

export function getExporter(services: Services): Exporter {
  const exporter = exportersByServices.get(services) ?? new Exporter(services);
  exportersByServices.set(services, exporter);
  return exporter;
}
