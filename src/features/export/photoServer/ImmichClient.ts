import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type * as z from 'zod/mini';

import type { Services } from '../../../platform/services';
import { ExportError } from '../jobs/failures';
import type { PhotoServerConfig } from './config';
import { parseResponse, responseSchemas } from './responses';

const REQUEST_TIMEOUT_MS = 15_000;
/** A proxy that buffers the body is silent while it forwards a large video. */
const UPLOAD_TIMEOUT_MS = 120_000;
const DEVICE_ID = 'roampost';

export type ImmichVersion = z.infer<typeof responseSchemas.version>;

export interface AssetUpload {
  mediaId: string;
  path: string;
  /** Immich judges the type by this name's extension. */
  fileName: string;
  mimeType: string;
  /** ISO 8601; used only when the file has no date. */
  takenAt: string;
  onProgress(sentBytes: number): void;
}

export interface AssetDetails {
  latitude?: number;
  longitude?: number;
  dateTimeOriginal?: string;
  description?: string;
}

function throwUnreachable(): never {
  throw new ExportError({ code: 'unreachable' });
}

/**
 * The requests that Immich 1 to 4 share. It has its own axios instance: no
 * Roampost token is attached, and a 401 does not end the session.
 */
export class ImmichClient {
  private readonly http: AxiosInstance;
  private readonly baseUrl: string;
  private readonly keyHeader: Record<string, string>;

  constructor(
    private readonly services: Services,
    { url, apiKey }: PhotoServerConfig,
    private readonly signal?: AbortSignal,
  ) {
    this.baseUrl = `${url}/api`;
    this.keyHeader = { 'x-api-key': apiKey };
    this.http = axios.create({
      baseURL: this.baseUrl,
      adapter: services.serverTransport.httpAdapter,
      headers: { Accept: 'application/json' },
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
      withCredentials: false,
      signal,
    });
  }

  /**
   * React Native follows every redirect, so this request without the key has to
   * prove that the address answers directly before the key is sent to it.
   */
  async pingServer(): Promise<void> {
    const { status, data, request } = await this.http
      .get<string>('/server/ping')
      .catch(throwUnreachable);
    const finalUrl = (request as XMLHttpRequest | undefined)?.responseURL;
    if (finalUrl && !finalUrl.startsWith(this.baseUrl)) {
      throw new ExportError({ code: 'redirected' });
    }
    if (status >= 400 && status < 500) {
      throw new ExportError({ code: 'notPhotoServer' });
    }
    parseResponse(responseSchemas.ping, status, data);
  }

  getVersion(): Promise<ImmichVersion> {
    return this.sendRequest(responseSchemas.version, {
      url: '/server/version',
      headers: {},
    });
  }

  /** Exists from version 1.139. */
  async getKeyPermissions(): Promise<string[]> {
    const { permissions } = await this.sendRequest(responseSchemas.apiKey, {
      url: '/api-keys/me',
    });
    return permissions;
  }

  /** Versions 1 and 2 ignore `isOwned`; they list only the user's own albums. */
  listOwnedAlbums(): Promise<{ id: string; albumName: string }[]> {
    return this.sendRequest(responseSchemas.albums, {
      url: '/albums',
      params: { isOwned: true },
    });
  }

  /** Names are not unique: every call creates another album. */
  async createAlbum(
    albumName: string,
    description: string | null,
  ): Promise<string> {
    const { id } = await this.sendRequest(responseSchemas.record, {
      method: 'POST',
      url: '/albums',
      data: { albumName, description: description || undefined },
    });
    return id;
  }

  /** Resolves to those of `assetIds` that the album now holds. */
  async addAssetsToAlbum(
    albumId: string,
    assetIds: string[],
  ): Promise<string[]> {
    const rows = await this.sendRequest(responseSchemas.albumAdditions, {
      method: 'PUT',
      url: `/albums/${encodeURIComponent(albumId)}/assets`,
      data: { ids: assetIds },
    });
    return rows
      .filter(({ success, error }) => success || error === 'duplicate')
      .map(({ id }) => id);
  }

  async findAssetByChecksum(
    sha1: string,
  ): Promise<{ id: string; isTrashed: boolean } | null> {
    const { results } = await this.sendRequest(responseSchemas.uploadCheck, {
      method: 'POST',
      url: '/assets/bulk-upload-check',
      data: { assets: [{ id: sha1, checksum: sha1 }] },
    });
    const { assetId, isTrashed } = results[0] ?? {};
    return assetId ? { id: assetId, isTrashed: isTrashed === true } : null;
  }

  /** A repeat is safe: for known bytes, Immich returns the existing asset. */
  async uploadAsset(
    upload: AssetUpload,
  ): Promise<{ id: string; isCreated: boolean }> {
    const { mediaId, path, fileName, mimeType, takenAt, onProgress } = upload;
    const response = await this.services.fileTransfer
      .uploadForm({
        url: `${this.baseUrl}/assets`,
        headers: { Accept: 'application/json', ...this.keyHeader },
        fields: {
          // Versions 1 and 2 require the device fields; later ones ignore them.
          deviceId: DEVICE_ID,
          deviceAssetId: mediaId,
          fileCreatedAt: takenAt,
          fileModifiedAt: takenAt,
        },
        file: { fieldName: 'assetData', path, name: fileName, mimeType },
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal: this.signal,
        onProgress,
      })
      .catch(throwUnreachable);
    const { id, status } = parseResponse(
      responseSchemas.upload,
      response.status,
      response.body,
    );
    return { id, isCreated: status === 'created' };
  }

  async updateAsset(
    assetId: string,
    details: AssetDetails,
    version: ImmichVersion,
  ): Promise<void> {
    await this.sendRequest(responseSchemas.record, {
      method: version.major >= 3 ? 'PATCH' : 'PUT',
      url: `/assets/${encodeURIComponent(assetId)}`,
      data: details,
    });
  }

  private async sendRequest<Body>(
    schema: z.ZodMiniType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const { status, data } = await this.http
      .request<string>({ headers: this.keyHeader, ...config })
      .catch(throwUnreachable);
    return parseResponse(schema, status, data);
  }
}
