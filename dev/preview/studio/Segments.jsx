/** A labelled choice among `options`, each a value or a `[value, label]` pair. */
export default function Segments({ label, options, value, onChange }) {
  const pairs = options.map(each =>
    Array.isArray(each) ? each : [each, each],
  );
  return (
    <div className="setting" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {pairs.map(([option, text]) => (
          <button
            key={text}
            role="radio"
            aria-checked={option === value}
            onClick={() => onChange(option)}
          >
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
