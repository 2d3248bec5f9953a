interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  /** The label of each selectable value. */
  options: Partial<Record<Value, string>>;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectRowProps<Value>) {
  return (
    <label className="row">
      {label}
      <select
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {Object.entries<string | undefined>(options).map(
          ([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          )
        )}
      </select>
    </label>
  );
}
