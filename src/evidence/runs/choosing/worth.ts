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

/** The sum of some worths, each times how far it applies. Taking a pair apart is slow on Hermes. */
export function weighed(parts: [Worth, number][]): Worth {
  const sum = worthOf(0);
  parts.forEach(part => {
    sum.asClaim += part[0].asClaim * part[1];
    sum.asLead += part[0].asLead * part[1];
  });
  return sum;
}
