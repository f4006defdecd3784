const ON_THE_LINE = '0123456789+-−';

const setIn = (forms: string) => (text: string) =>
  text.replace(/[\d+−-]/g, character => forms[ON_THE_LINE.indexOf(character)]);

export const raised = setIn('⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻');
export const lowered = setIn('₀₁₂₃₄₅₆₇₈₉₊₋₋');
