import {
  createServer,
  request as sendRequest,
  STATUS_CODES,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnPort } from './listen';
import { HOST } from './processes';

export interface GatewayRequest {
  method: string;
  /** With the query, and without the gateway's path prefix. */
  path: string;
  headers: IncomingMessage['headers'];
  contentLength: number;
  /** Set once the server has answered. */
  status?: number;
  responseBytes: number;
}

/** A WebSocket is refused by `htmlPage` and `cut`, and passed by the others. */
export type Fault =
  /** Answers like a proxy or captive portal, without asking the server. */
  | { type: 'htmlPage'; status: number }
  /** Closes the connection after forwarding `afterBytes` of the request body. */
  | { type: 'cut'; afterBytes?: number }
  /** Lets the server handle the request, then closes the connection. */
  | { type: 'loseReply' }
  | { type: 'delay'; delayMs: number }
  | { type: 'throttle'; bytesPerSecond: number };

export type FaultSelector = (request: GatewayRequest) => Fault | null;

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*, Authorization',
  'Access-Control-Expose-Headers': '*',
  'Access-Control-Max-Age': '7200',
};

function sendHtmlPage(response: ServerResponse, status: number): void {
  response
    .writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'text/html' })
    .end(
      `<html><body><h1>${status} ${STATUS_CODES[status]}</h1></body></html>`,
    );
}

async function* applyBodyFault(
  body: AsyncIterable<Buffer>,
  fault: Fault | null,
) {
  let byteCount = 0;
  for await (const chunk of body) {
    if (fault?.type === 'throttle') {
      await sleep((chunk.length / fault.bytesPerSecond) * 1000);
    }
    if (fault?.type === 'cut' && byteCount + chunk.length > fault.afterBytes!) {
      yield chunk.subarray(0, fault.afterBytes! - byteCount);
      throw new Error(`Request cut after ${fault.afterBytes} bytes`);
    }
    byteCount += chunk.length;
    yield chunk;
  }
}

/**
 * A reverse proxy in front of the server. It adds the CORS headers that only
 * the browser preview needs, and injects faults for tests.
 */
export class Gateway {
  url = '';
  /** The requests since `reset`, without CORS preflights. */
  requests: GatewayRequest[] = [];
  hasInjectedFault = false;
  private selectFault: FaultSelector | null = null;
  private readonly webSockets = new Set<Socket>();
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  }).on('upgrade', (request, socket) =>
    this.handleUpgrade(request, socket as Socket),
  );

  constructor(
    private readonly serverPort: number,
    private readonly pathPrefix: string,
  ) {}

  async start(port?: number): Promise<void> {
    const boundPort = await listenOnPort(this.server, port);
    this.url = `http://${HOST}:${boundPort}${this.pathPrefix}`;
  }

  /** `selectFault` decides for every later request; null removes it. */
  setFault(selectFault: FaultSelector | null): void {
    this.selectFault = selectFault;
  }

  closeWebSockets(): void {
    this.webSockets.forEach(socket => socket.destroy());
  }

  reset(): void {
    this.requests = [];
    this.selectFault = null;
  }

  stop(): void {
    this.closeWebSockets();
    this.server.closeAllConnections();
    this.server.close();
  }

  private recordRequest({ method, url, headers }: IncomingMessage) {
    const record: GatewayRequest = {
      method: method!,
      path: url!.slice(this.pathPrefix.length),
      headers,
      contentLength: Number(headers['content-length'] ?? 0),
      responseBytes: 0,
    };
    this.requests.push(record);
    const fault: Fault | null = url!.startsWith(`${this.pathPrefix}/`)
      ? (this.selectFault?.(record) ?? null)
      : { type: 'htmlPage', status: 404 };
    this.hasInjectedFault ||= fault !== null;
    return { record, fault };
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    if (request.headers['access-control-request-method']) {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const { record, fault } = this.recordRequest(request);
    if (fault?.type === 'htmlPage') {
      request.resume().on('end', () => sendHtmlPage(response, fault.status));
      return;
    }
    if (fault?.type === 'cut' && !fault.afterBytes) {
      response.destroy();
      return;
    }
    if (fault?.type === 'delay') {
      await sleep(fault.delayMs);
    }

    const reply = await this.forwardRequest(request, fault);
    record.status = reply.statusCode;
    if (fault?.type === 'loseReply') {
      reply.resume();
      response.destroy();
      return;
    }
    response.writeHead(reply.statusCode!, {
      ...reply.headers,
      ...CORS_HEADERS,
    });
    await pipeline(async function* () {
      const bodyFault = fault?.type === 'throttle' ? fault : null;
      for await (const chunk of applyBodyFault(reply, bodyFault)) {
        record.responseBytes += chunk.length;
        yield chunk;
      }
    }, response);
  }

  private forwardRequest(request: IncomingMessage, fault: Fault | null) {
    return new Promise<IncomingMessage>((resolve, reject) => {
      const upstream = sendRequest(
        {
          host: HOST,
          port: this.serverPort,
          method: request.method,
          path: request.url,
          headers: request.headers,
          // A pooled connection could be one that the server is just closing.
          agent: false,
        },
        resolve,
      ).on('error', reject);
      pipeline(applyBodyFault(request, fault), upstream).catch(reject);
    });
  }

  private handleUpgrade(request: IncomingMessage, socket: Socket): void {
    const { fault } = this.recordRequest(request);
    if (fault?.type === 'htmlPage' || fault?.type === 'cut') {
      socket.destroy();
      return;
    }
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    const upstream = connect(this.serverPort, HOST);
    upstream.write(
      `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
    );
    this.webSockets.add(socket);
    socket.pipe(upstream).pipe(socket);
    const closeBoth = () => {
      this.webSockets.delete(socket);
      socket.destroy();
      upstream.destroy();
    };
    socket.on('error', closeBoth).on('close', closeBoth);
    upstream.on('error', closeBoth).on('close', closeBoth);
  }
}
