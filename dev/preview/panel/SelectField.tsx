import type { ReactElement } from 'react';

interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  labelsByValue: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  value,
  labelsByValue,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <label className="select-field">
      {label}
      {/* The options are the keys of `labelsByValue`, so the cast holds. */}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
