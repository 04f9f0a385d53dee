import { deviceStore, subscribeToDevice } from './deviceState';

let connection = new AbortController();

function applyAirplaneMode(): void {
  if (deviceStore.getState().isAirplaneMode) {
    connection.abort();
  } else {
    connection = new AbortController();
  }
}

applyAirplaneMode();
subscribeToDevice(['isAirplaneMode'], applyAirplaneMode);

/** Returns a signal that is aborted once the phone is in airplane mode. */
export function getConnectionSignal(): AbortSignal {
  return connection.signal;
}

function createFailingSocket(): Partial<WebSocket> {
  const socket = {
    close() {},
    onerror(_event: Event) {},
  };
  setTimeout(() => socket.onerror(new Event('error')));
  return socket;
}

// Socket.IO captures the constructor when it loads, so main.tsx imports this first.
window.WebSocket = new Proxy(WebSocket, {
  construct(NativeWebSocket, [url, protocols]) {
    if (!String(url).includes('/socket.io/')) {
      return new NativeWebSocket(url, protocols);
    }
    if (connection.signal.aborted) {
      return createFailingSocket();
    }
    const socket = new NativeWebSocket(url, protocols);
    connection.signal.addEventListener('abort', () => {
      socket.dispatchEvent(new Event('error'));
      socket.close();
    });
    return socket;
  },
});
