interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

/** `options` maps each value to its label. */
export function Select<Value extends string>({
  label,
  value,
  onChange,
  options,
}: FieldProps<Value> & { options: Record<Value, string> }) {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** `actions` maps each button's label to its handler. */
export function Actions({ actions }: { actions: Record<string, () => unknown> }) {
  return (
    <div className="actions">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} onClick={action}>
          {label}
        </button>
      ))}
    </div>
  );
}
