import { shallow } from 'zustand/vanilla/shallow';

/** Keeps the identity of derived values, so that React skips what is unchanged. */
export class Memo {
  private readonly entries = new Map<
    string,
    { inputs: unknown[]; value: unknown }
  >();

  /** Recomputes the value under `key` only when one of `inputs` changed. */
  getValue<Value>(
    key: string,
    inputs: unknown[],
    computeValue: () => Value,
  ): Value {
    const entry = this.entries.get(key);
    const isCurrent =
      entry?.inputs.length === inputs.length &&
      entry.inputs.every((input, index) => input === inputs[index]);
    if (isCurrent) {
      return entry.value as Value;
    }
    const nextValue = computeValue();
    const value =
      entry && shallow(entry.value, nextValue)
        ? (entry.value as Value)
        : nextValue;
    this.entries.set(key, { inputs, value });
    return value;
  }

  /** Returns the previous value under `key` if `value` is shallowly equal. */
  stabilizeValue<Value>(key: string, value: Value): Value {
    return this.getValue(key, [value], () => value);
  }
}
