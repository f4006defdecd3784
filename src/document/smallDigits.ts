const ON_THE_LINE = '0123456789+-−';

const setIn = (forms: string) => (text: string) =>
  text.replace(/[\d+−-]/g, character => forms[ON_THE_LINE.indexOf(character)]);

export const raised = setIn('⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻');
export const lowered = setIn('₀₁₂₃₄₅₆₇₈₉₊₋₋');

/** Raised digits after a word or its punctuation, though not a 2 or 3 that may be a power, as in "height²". */
export const RAISED_NOTE_MARK =
  /[⁰¹²³⁴-⁹](?:(?<=[^\d\s][.,;:”"].)|(?<=[a-zß-ÿ]{3}[^²³])|(?<=[a-zß-ÿ]{3}.)(?=[⁰¹²³⁴-⁹]))[⁰¹²³⁴-⁹]*(?![\w(⁰¹²³⁴-⁹])/g;
