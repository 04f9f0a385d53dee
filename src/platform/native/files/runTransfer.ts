import {
  TransferError,
  type TransferRequest,
  type TransferResponse,
} from '../../files';

export interface TransferEvents {
  onProgress(transferredBytes: number): void;
  onResponse(response: TransferResponse): void;
  onNetworkError(): void;
}

type CancelTransfer = () => void;

/**
 * Adds the idle timeout and the abort signal to a native transfer, so that the
 * result settles even when the native side never reports back.
 */
export async function runTransfer(
  { timeoutMs, signal, onProgress }: TransferRequest,
  startTransfer: (events: TransferEvents) => CancelTransfer,
): Promise<TransferResponse> {
  if (signal?.aborted) {
    throw new TransferError('aborted');
  }

  return new Promise((resolve, reject) => {
    let isSettled = false;

    const cancelTransfer = startTransfer({
      onProgress(transferredBytes) {
        if (!isSettled) {
          clearTimeout(idleTimer);
          idleTimer = startIdleTimer();
          onProgress?.(transferredBytes);
        }
      },
      onResponse(response) {
        markSettled();
        resolve(response);
      },
      onNetworkError: () => failTransfer('network'),
    });
    let idleTimer = startIdleTimer();
    signal?.addEventListener('abort', handleAbort);

    function startIdleTimer() {
      return setTimeout(() => failTransfer('timeout'), timeoutMs);
    }

    function handleAbort() {
      failTransfer('aborted');
    }

    function markSettled() {
      isSettled = true;
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', handleAbort);
    }

    function failTransfer(reason: TransferError['reason']) {
      if (!isSettled) {
        markSettled();
        cancelTransfer();
        reject(new TransferError(reason));
      }
    }
  });
}
