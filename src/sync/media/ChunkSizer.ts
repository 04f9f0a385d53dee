/** Fits nginx's default body limit of 1 MiB. */
export const INITIAL_CHUNK_BYTES = 1_000_000;
const MIN_CHUNK_BYTES = 15_625;
const MAX_CHUNK_BYTES = 8_000_000;
const FAST_CHUNK_MS = 2_000;
const SLOW_CHUNK_MS = 20_000;

/** Adapts the chunk size to the speed of the link and the limits of proxies. */
export class ChunkSizer {
  chunkBytes = INITIAL_CHUNK_BYTES;
  private maxChunkBytes = MAX_CHUNK_BYTES;

  recordSuccess(sentBytes: number, durationMs: number): void {
    if (durationMs > SLOW_CHUNK_MS) {
      this.halveChunk(sentBytes);
    } else if (durationMs < FAST_CHUNK_MS && sentBytes === this.chunkBytes) {
      this.chunkBytes = Math.min(this.chunkBytes * 2, this.maxChunkBytes);
    }
  }

  halveChunk(sentBytes: number): void {
    this.chunkBytes = Math.max(Math.floor(sentBytes / 2), MIN_CHUNK_BYTES);
  }

  /** Returns false when no smaller chunk is left to try. */
  recordTooLarge(sentBytes: number): boolean {
    this.halveChunk(sentBytes);
    this.maxChunkBytes = this.chunkBytes;
    return sentBytes > MIN_CHUNK_BYTES;
  }
}
