import type { ReactNode } from 'react';

export function Section(props: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: Value[];
  onChange(value: Value): void;
}

export function Select<Value extends string>(props: SelectProps<Value>) {
  return (
    <label className="row">
      {props.label}
      <select
        value={props.value}
        onChange={event => props.onChange(event.target.value as Value)}
      >
        {props.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface FileButtonProps {
  label: string;
  onChoose(files: File[]): void;
}

export function FileButton({ label, onChoose }: FileButtonProps) {
  return (
    <label className="button">
      {label}
      <input
        type="file"
        multiple
        onChange={({ target }) => {
          onChoose([...target.files!]);
          target.value = '';
        }}
      />
    </label>
  );
}
