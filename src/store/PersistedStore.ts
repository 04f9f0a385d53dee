import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, Unsubscribe } from '../platform/device';
import { SerialQueue } from './SerialQueue';

/**
 * A zustand store under one storage key. Unlike zustand's `persist`, it
 * changes only after the write succeeded and reports a failed write.
 */
export class PersistedStore<State extends object> {
  private readonly store: StoreApi<State>;
  private readonly writes = new SerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    initialState: State,
  ) {
    this.store = createStore(() => initialState);
  }

  getState(): State {
    return this.store.getState();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  async loadState(): Promise<void> {
    const json = await this.storage.getItem(this.key);
    if (json !== null) {
      this.store.setState(JSON.parse(json) as State);
    }
  }

  updateState(getNextState: (state: State) => State): Promise<void> {
    return this.writes.enqueue(async () => {
      const nextState = getNextState(this.getState());
      const json = JSON.stringify(nextState);
      if (json !== JSON.stringify(this.getState())) {
        await this.storage.setItem(this.key, json);
        this.store.setState(nextState, true);
      }
    });
  }
}
