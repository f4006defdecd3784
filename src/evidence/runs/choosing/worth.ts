/** What something adds to a sentence's score. docs/summaries.md says how the figures were tuned. */
export interface Worth {
  asClaim: number;
  /** On top of that. */
  asLead: number;
}

export const worthOf = (asClaim: number, asLead = 0): Worth => ({
  asClaim,
  asLead,
});

/** The sum of some worths, each times how far it applies. */
export function weighed(parts: [Worth, number][]): Worth {
  const sum = worthOf(0);
  for (const [{ asClaim, asLead }, share] of parts) {
    sum.asClaim += asClaim * share;
    sum.asLead += asLead * share;
  }
  return sum;
}
