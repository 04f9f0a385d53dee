const MAX_ACTIVE_DOWNLOAD_COUNT = 4;

interface Download {
  result: Promise<boolean>;
  /** An entry is undefined for a requester that never cancels. */
  signals: (AbortSignal | undefined)[];
}

/** Starts the newest request first, since it is the one on screen. */
export class DownloadQueue {
  private readonly downloads = new Map<string, Download>();
  private readonly waitingStarts: (() => void)[] = [];
  private activeCount = 0;

  /** Resolves to false when `download` fails or all requesters cancel before it starts. */
  enqueue(
    key: string,
    download: () => Promise<boolean>,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const existing = this.downloads.get(key);
    if (existing) {
      existing.signals.push(signal);
      return existing.result;
    }
    const signals = [signal];
    const result = this.acquireSlot()
      .then(() => signals.some(requester => !requester?.aborted) && download())
      .catch(() => false)
      .finally(() => {
        this.downloads.delete(key);
        this.releaseSlot();
      });
    this.downloads.set(key, { result, signals });
    return result;
  }

  private async acquireSlot(): Promise<void> {
    if (this.activeCount < MAX_ACTIVE_DOWNLOAD_COUNT) {
      this.activeCount += 1;
    } else {
      await new Promise<void>(resolve => this.waitingStarts.push(resolve));
    }
  }

  private releaseSlot(): void {
    const startNext = this.waitingStarts.pop();
    if (startNext) {
      startNext();
    } else {
      this.activeCount -= 1;
    }
  }
}
