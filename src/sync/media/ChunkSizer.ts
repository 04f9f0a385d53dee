/** Fits nginx's default body limit of 1 MiB. */
export const INITIAL_CHUNK_BYTES = 1_000_000;
const MIN_CHUNK_BYTES = 15_625;
const MAX_CHUNK_BYTES = 8_000_000;
const FAST_CHUNK_MS = 2_000;
const SLOW_CHUNK_MS = 20_000;
/** After shrinking, this many chunks must succeed before the size grows again. */
const GROWTH_DELAY_CHUNK_COUNT = 16;

/** Adapts the chunk size to the speed of the link and the limits of proxies. */
export class ChunkSizer {
  chunkBytes = INITIAL_CHUNK_BYTES;
  private maxChunkBytes = MAX_CHUNK_BYTES;
  private chunksUntilGrowth = 0;
  private didLastChunkFail = false;

  recordSuccess(sentBytes: number, durationMs: number): void {
    this.didLastChunkFail = false;
    if (durationMs > SLOW_CHUNK_MS) {
      this.halveChunk(sentBytes);
    } else if (this.chunksUntilGrowth > 0) {
      this.chunksUntilGrowth -= 1;
    } else if (durationMs < FAST_CHUNK_MS && sentBytes === this.chunkBytes) {
      this.chunkBytes = Math.min(this.chunkBytes * 2, this.maxChunkBytes);
    }
  }

  /** One quick failure says nothing about the size; a slow or repeated one does. */
  recordFailure(sentBytes: number, durationMs: number): void {
    if (this.didLastChunkFail || durationMs > SLOW_CHUNK_MS) {
      this.halveChunk(sentBytes);
    }
    this.didLastChunkFail = true;
  }

  /** Returns false when no smaller chunk is left to try. */
  recordTooLarge(sentBytes: number): boolean {
    this.halveChunk(sentBytes);
    this.maxChunkBytes = this.chunkBytes;
    return sentBytes > MIN_CHUNK_BYTES;
  }

  private halveChunk(sentBytes: number): void {
    this.chunkBytes = Math.max(Math.floor(sentBytes / 2), MIN_CHUNK_BYTES);
    this.chunksUntilGrowth = GROWTH_DELAY_CHUNK_COUNT;
  }
}
