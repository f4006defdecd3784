/** Words that are everywhere in one language and rare in the others. */
const TELLTALES: Record<string, RegExp> = {
  English: / (?:the|and|with|that)(?= )/g,
  German: / (?:der|die|und|ist|mit|von)(?= )/g,
  French: / (?:les|des|est|une|dans|pour)(?= )/g,
  Spanish: / (?:los|las|y|por|con)(?= )/g,
  Portuguese: / (?:não|uma|os|em|com|são)(?= )/g,
  Italian: / (?:il|che|della|sono|gli|è)(?= )/g,
  Dutch: / (?:het|een|van|zijn|voor)(?= )/g,
  Chinese: /[的了是]/g,
  Japanese: /[のをはが]/g,
  Korean: /[는을를의]/g,
};

const OPENING_LENGTH = 20_000;
const MIN_TELLTALES = 3;
const CHARACTERS_PER_TELLTALE = 250;

/** Null in doubt, since naming a wrong language is worse than naming none. */
export function languageOf(text: string): string | null {
  const opening = text.slice(0, OPENING_LENGTH);
  const [best] = Object.entries(TELLTALES)
    .map(([name, telltales]) => ({
      name,
      found: opening.match(telltales) ?? [],
    }))
    .sort((a, b) => b.found.length - a.found.length);
  const isClear =
    new Set(best.found).size >= MIN_TELLTALES &&
    best.found.length * CHARACTERS_PER_TELLTALE >= opening.length;
  return isClear ? best.name : null;
}
