import type { BrowserContext } from '@playwright/test';

const HARMLESS_MESSAGES = [
  // @gorhom/bottom-sheet looks for a native view tag.
  /could not find scrollable ref/,
  // react-native-web animates in JavaScript.
  /`useNativeDriver` is not supported/,
  // React Navigation still passes the prop; only development builds say so.
  /props\.pointerEvents is deprecated/,
  // Chromium logs it when the app closes a socket that is still connecting.
  /WebSocket is closed before the connection is established/,
];
const FAILED_REQUEST_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

/** Collects console problems and requests to hosts that the app may not contact. */
export class BrowserMonitor {
  private readonly allowedMessages = [...HARMLESS_MESSAGES];
  private readonly allowedHosts = new Set<string>();
  private readonly messages: string[] = [];
  private readonly requestUrls = new Set<string>();

  watchContext(context: BrowserContext): void {
    context.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', webError => {
      const error = webError.error();
      this.messages.push(`Uncaught ${error.stack || error.message}`);
    });
    context.on('request', request => this.requestUrls.add(request.url()));
    context.on('page', page =>
      page.on('websocket', socket => this.requestUrls.add(socket.url())),
    );
  }

  allowMessage(pattern: RegExp): void {
    this.allowedMessages.push(pattern);
  }

  /** Chromium logs every request that fails or has an error status. */
  allowFailedRequests(): void {
    this.allowMessage(FAILED_REQUEST_PATTERN);
  }

  /** Allows requests to the host and port of `url`. */
  allowHost(url: string): void {
    this.allowedHosts.add(new URL(url).host);
  }

  listProblems(): string[] {
    const unexpectedMessages = this.messages.filter(
      message => !this.allowedMessages.some(pattern => pattern.test(message)),
    );
    const unexpectedRequests = [...this.requestUrls]
      .filter(url => /^(http|ws)/.test(url))
      .filter(url => !this.allowedHosts.has(new URL(url).host))
      .map(url => `Request to an unexpected host: ${url}`);
    return [...new Set(unexpectedMessages), ...unexpectedRequests];
  }
}
