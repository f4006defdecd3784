/** The ground that each colour may stand on. */
export const TINTS = {
  accent: 'bg-accent-tint',
  verified: 'bg-verified-tint',
  changed: 'bg-changed-tint',
  unavailable: 'bg-unavailable-tint',
  unchecked: 'bg-unchecked-tint',
  danger: 'bg-danger-tint',
};

export type Tint = keyof typeof TINTS;
