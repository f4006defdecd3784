import {
  MODEL_CHOICES,
  restartWithModel,
  type ModelName,
} from '../modelChoice';

export function ModelBanner({ current }: { current: ModelName }) {
  return (
    <header className="preview-banner">
      <p>{MODEL_CHOICES[current].notice}</p>
      <select
        name="model"
        aria-label="Preview model"
        value={current}
        onChange={event => restartWithModel(event.target.value)}
      >
        {Object.entries(MODEL_CHOICES).map(([name, { label }]) => (
          <option key={name} value={name}>
            {label}
          </option>
        ))}
      </select>
    </header>
  );
}
