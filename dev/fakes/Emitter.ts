import type { Unsubscribe } from '../../src/platform/device';

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => unknown>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: (value: Value) => unknown): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns what each listener returned. */
  emitValue(value: Value): unknown[] {
    return [...this.listeners].map(listener => listener(value));
  }
}
