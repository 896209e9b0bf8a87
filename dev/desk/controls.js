import { useState } from 'react';

export function Panel({ title, note, children }) {
  return (
    <section className="desk-panel">
      <h3>
        {title}
        {note && <span>{note}</span>}
      </h3>
      {children}
    </section>
  );
}

export function Buttons({ disabled = false, actions }) {
  return (
    <div className="desk-row">
      {Object.entries(actions).map(([label, act]) => (
        <button key={label} disabled={disabled} onClick={() => act()}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function Tick({ label, checked, onChange }) {
  return (
    <label className="desk-row">
      <input type="checkbox" checked={checked} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

export function Pick({ label, value, options, onChange }) {
  return (
    <label className="desk-row desk-spread">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {Object.entries(options).map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Amount({ label, unit, initial, disabled, onSubmit }) {
  const [amount, setAmount] = useState(initial);
  return (
    <div className="desk-row">
      <button disabled={disabled} onClick={() => onSubmit(Number(amount))}>
        {label}
      </button>
      <label className="desk-row">
        <input
          type="number"
          min="0"
          step="any"
          value={amount}
          onChange={(event) => setAmount(event.target.value)}
        />
        {unit}
      </label>
    </div>
  );
}
