import {useId, type ReactElement, type ReactNode} from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

interface ChoiceProps<Value extends string> extends ControlProps<Value> {
  /** Each value's label. */
  options: Record<Value, string>;
}

export function Row({
  label,
  children,
}: {
  label: string;
  children(id: string): ReactNode;
}): ReactElement {
  const id = useId();
  return (
    <div className="panel-row">
      <label htmlFor={id}>{label}</label>
      {children(id)}
    </div>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row label={label}>
      {id => (
        <select
          id={id}
          value={value}
          onChange={event => onChange(event.target.value as Value)}>
          {Object.entries<string>(options).map(([key, text]) => (
            <option key={key} value={key} label={text} />
          ))}
        </select>
      )}
    </Row>
  );
}

/** For two or three short options. */
export function Segments<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="panel-row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="panel-segments">
        {Object.entries<string>(options).map(([key, text]) => (
          <button
            key={key}
            type="button"
            aria-pressed={key === value}
            onClick={() => onChange(key as Value)}>
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}

export function Switch({
  label,
  value,
  onChange,
}: ControlProps<boolean>): ReactElement {
  return (
    <Row label={label}>
      {id => (
        <input
          id={id}
          type="checkbox"
          role="switch"
          checked={value}
          onChange={event => onChange(event.target.checked)}
        />
      )}
    </Row>
  );
}

/** A button for each label. */
export function Actions({
  actions,
}: {
  actions: Record<string, () => void>;
}): ReactElement {
  return (
    <div className="panel-actions">
      {Object.entries(actions).map(([label, act]) => (
        <button key={label} type="button" onClick={act}>
          {label}
        </button>
      ))}
    </div>
  );
}
