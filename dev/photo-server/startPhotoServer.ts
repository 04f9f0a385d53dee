import type { File } from 'node:buffer';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { buffer } from 'node:stream/consumers';

import { listenOnPort } from '../stack/listen';
import { HOST } from '../stack/processes';
import { FakePhotoServer } from './FakePhotoServer';

/** The preview runs on another origin; a phone needs none of these. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'authorization, content-type, x-api-key',
  'Access-Control-Allow-Methods': 'GET, PATCH, POST, PUT',
};

async function readBody(request: IncomingMessage): Promise<unknown> {
  const contentType = request.headers['content-type'] ?? '';
  const bytes = await buffer(request);
  if (!contentType.startsWith('multipart/form-data')) {
    return bytes.length > 0 ? JSON.parse(bytes.toString()) : null;
  }
  const form = await new Response(new Uint8Array(bytes), {
    headers: { 'content-type': contentType },
  }).formData();
  // React Native's global FormData type hides Node's, which is iterable.
  const entries = form as unknown as Iterable<[string, string | File]>;
  const fields: Record<string, unknown> = {};
  for (const [name, value] of entries) {
    fields[name] =
      typeof value === 'string'
        ? value
        : {
            name: value.name,
            bytes: new Uint8Array(await value.arrayBuffer()),
          };
  }
  return fields;
}

async function handleRequest(
  photoServer: FakePhotoServer,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.method === 'OPTIONS') {
    response.writeHead(204, CORS_HEADERS).end();
    return;
  }
  const { pathname, searchParams } = new URL(request.url!, photoServer.url);
  const { status, body = '' } = await photoServer.sendRequest({
    method: request.method!,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers: request.headers as Record<string, string>,
    body: await readBody(request),
  });
  const isPage = typeof body === 'string';
  response
    .writeHead(status, {
      ...CORS_HEADERS,
      'Content-Type': isPage ? 'text/html' : 'application/json',
    })
    .end(isPage ? body : JSON.stringify(body));
}

/** Serves a fake Immich of `version` on loopback. It keeps checksums, not files. */
export async function startPhotoServer(version?: string, port?: number) {
  const photoServer = new FakePhotoServer(version);
  const server = createServer((request, response) =>
    handleRequest(photoServer, request, response).catch(() =>
      response.destroy(),
    ),
  );
  photoServer.url = `http://${HOST}:${await listenOnPort(server, port)}`;
  return { photoServer, stop: () => server.close().closeAllConnections() };
}
