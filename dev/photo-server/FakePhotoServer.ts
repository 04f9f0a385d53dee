import { createHash, randomUUID } from 'node:crypto';

import { TransferError } from '../../src/platform/files';
import type { HttpRequest, HttpResponse } from '../in-memory-server/http';

const SUPPORTED_FILE_NAME = /\.(avif|heic|jpe?g|mov|mp4|png|webp)$/i;
const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

interface Asset {
  id: string;
  sha1: string;
  fileName: string;
  isTrashed: boolean;
  details: object;
}

interface Album {
  id: string;
  albumName: string;
  assetIds: string[];
  /** False for an album that another user shared. */
  isOwned: boolean;
}

interface UploadForm {
  assetData?: { name: string; bytes: Uint8Array };
  fileCreatedAt?: string;
  fileModifiedAt?: string;
  deviceId?: string;
  deviceAssetId?: string;
}

/** A response replaces the server's, which never sees the request. */
type Fault = 'drop' | 'lose-reply' | HttpResponse;

/**
 * The part of Immich's API that an export uses, with the differences between
 * versions 1.132 and 4. It is written from Immich's documented behaviour.
 */
export class FakePhotoServer {
  url = 'https://photos.test';
  apiKey = 'roampostDevelopmentKey';
  permissions = ['all'];
  assets: Asset[] = [];
  albums: Album[] = [];
  readonly requests: HttpRequest[] = [];
  getFault: ((request: HttpRequest) => Fault | null) | null = null;
  private readonly version: { major: number; minor: number; patch: number };

  constructor(version = '4.0.1') {
    const [major = 0, minor = 0, patch = 0] = version.split('.').map(Number);
    this.version = { major, minor, patch };
  }

  /** Rejects with `TransferError` when no response arrives. */
  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    this.requests.push(request);
    const fault = this.getFault?.(request) ?? null;
    if (fault === 'lose-reply') {
      this.routeRequest(request);
    }
    if (typeof fault === 'string') {
      throw new TransferError('network');
    }
    return fault ?? this.routeRequest(request);
  }

  private isAtLeast(major: number, minor = 0): boolean {
    return this.version.major === major
      ? this.version.minor >= minor
      : this.version.major > major;
  }

  private createError(status: number, message: string): HttpResponse {
    const legacyFields = this.isAtLeast(3) ? {} : { statusCode: status };
    return { status, body: { message, ...legacyFields } };
  }

  private routeRequest(request: HttpRequest): HttpResponse {
    const { method, path, headers, query, body } = request;
    const id = /[\da-f-]{36}/.exec(path)?.[0] ?? '';
    const route = `${method} ${id ? path.replace(id, '{id}') : path}`;
    const authorize = (scope: string | null, respond: () => HttpResponse) =>
      this.checkAccess(headers, scope) ?? respond();

    if (!path.startsWith('/api/')) {
      return { status: 200, body: '<!doctype html><title>Immich</title>' };
    }
    if (route === 'GET /api/api-keys/me' && this.isAtLeast(1, 139)) {
      const { permissions } = this;
      return authorize(null, () => ({ status: 200, body: { permissions } }));
    }
    // Version 4 still answers PUT, but has deprecated it.
    if (
      route === 'PUT /api/assets/{id}' ||
      (route === 'PATCH /api/assets/{id}' && this.isAtLeast(3))
    ) {
      return authorize('asset.update', () => this.updateAsset(id, body));
    }
    switch (route) {
      case 'GET /api/server/ping':
        return { status: 200, body: { res: 'pong' } };
      case 'GET /api/server/version':
        return { status: 200, body: this.version };
      case 'POST /api/assets':
        return authorize('asset.upload', () => this.createAsset(body));
      case 'POST /api/assets/bulk-upload-check':
        return authorize(this.isAtLeast(1, 141) ? 'asset.upload' : 'all', () =>
          this.checkUploads(body),
        );
      case 'GET /api/albums':
        return authorize('album.read', () => this.listAlbums(query));
      case 'POST /api/albums':
        return authorize('album.create', () => this.createAlbum(body));
      case 'PUT /api/albums/{id}/assets':
        return authorize('albumAsset.create', () => this.addAssets(id, body));
      default:
        return this.createError(404, `Cannot ${method} ${path}`);
    }
  }

  private checkAccess(
    headers: HttpRequest['headers'],
    scope: string | null,
  ): HttpResponse | null {
    // Immich reads an Authorization header as one of its own session tokens.
    if (headers.authorization || headers['x-api-key'] !== this.apiKey) {
      return this.createError(401, 'Invalid API key');
    }
    const isAllowed =
      scope === null ||
      !this.isAtLeast(1, 137) ||
      this.permissions.some(granted => ['all', scope].includes(granted));
    return isAllowed
      ? null
      : this.createError(403, `Missing required permission: ${scope}`);
  }

  private createAsset(body: unknown): HttpResponse {
    const form = body as UploadForm;
    const hasDates = [form.fileCreatedAt, form.fileModifiedAt].every(time =>
      ISO_TIME.test(time ?? ''),
    );
    const hasDevice =
      this.isAtLeast(3) || (form.deviceId && form.deviceAssetId);
    if (!form.assetData?.bytes.length || !hasDates || !hasDevice) {
      return this.createError(400, 'Validation failed');
    }
    const { name: fileName, bytes } = form.assetData;
    if (!SUPPORTED_FILE_NAME.test(fileName)) {
      return this.createError(400, `Unsupported file type ${fileName}`);
    }
    const sha1 = createHash('sha1').update(bytes).digest('hex');
    const existing = this.assets.find(asset => asset.sha1 === sha1);
    if (existing) {
      return { status: 200, body: { id: existing.id, status: 'duplicate' } };
    }
    const id = randomUUID();
    this.assets.push({ id, sha1, fileName, isTrashed: false, details: {} });
    return { status: 201, body: { id, status: 'created' } };
  }

  private checkUploads(body: unknown): HttpResponse {
    const { assets } = body as { assets: { id: string; checksum: string }[] };
    const results = assets.map(({ id, checksum }) => {
      const asset = this.assets.find(({ sha1 }) => sha1 === checksum);
      if (!asset) {
        return { id, action: 'accept' };
      }
      const { id: assetId, isTrashed } = asset;
      return { id, action: 'reject', reason: 'duplicate', assetId, isTrashed };
    });
    return { status: 200, body: { results } };
  }

  private updateAsset(id: string, body: unknown): HttpResponse {
    const asset = this.assets.find(candidate => candidate.id === id);
    if (!asset) {
      return this.createError(400, 'Not found or no asset.update access');
    }
    Object.assign(asset.details, body);
    return { status: 200, body: { id } };
  }

  private listAlbums(query: HttpRequest['query']): HttpResponse {
    const hasFilters = this.isAtLeast(3);
    const listsShared = hasFilters && String(query.isOwned) !== 'true';
    const name = hasFilters ? query.name : undefined;
    const albums = this.albums
      .filter(({ isOwned }) => isOwned || listsShared)
      .filter(({ albumName }) => name === undefined || albumName === name);
    return { status: 200, body: albums.map(album => this.formatAlbum(album)) };
  }

  private createAlbum(body: unknown): HttpResponse {
    const { albumName } = body as { albumName: string };
    const album = { id: randomUUID(), albumName, assetIds: [], isOwned: true };
    this.albums.push(album);
    return { status: 201, body: this.formatAlbum(album) };
  }

  private formatAlbum({ id, albumName, assetIds }: Album): object {
    const legacyFields = this.isAtLeast(3) ? {} : { assets: [], ownerId: 'me' };
    return { id, albumName, assetCount: assetIds.length, ...legacyFields };
  }

  private addAssets(albumId: string, body: unknown): HttpResponse {
    const album = this.albums.find(({ id }) => id === albumId);
    if (!album?.isOwned) {
      return this.createError(400, 'Not found or no albumAsset.create access');
    }
    const rows = (body as { ids: string[] }).ids.map(id => {
      if (!this.assets.some(asset => asset.id === id)) {
        return { id, success: false, error: 'no_permission' };
      }
      if (album.assetIds.includes(id)) {
        return { id, success: false, error: 'duplicate' };
      }
      album.assetIds.push(id);
      return { id, success: true };
    });
    return { status: 200, body: rows };
  }
}
