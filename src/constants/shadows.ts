import { palette } from './palette';

// These all but vanish on a dark ground, where a hairline takes their place.
const shade = palette.light.scrim;

export const shadows = {
  card: { boxShadow: `0 1px 4px ${shade}12` },
  floating: { boxShadow: `0 6px 16px ${shade}33` },
};
