/** What a small word does in a sentence. A word with no role carries meaning of its own. */
export type Role =
  /** A short word that tells its language, as any longer word in these lists does. */
  | 'telltale'
  | 'article'
  | 'indefinite'
  | 'determiner'
  /** Points back at something said before. */
  | 'pronoun'
  /** Can always be left out: "however", "um". */
  | 'spare'
  /** Can be left out unless it is denied: "very", "significantly". */
  | 'degree'
  | 'preposition'
  /** Before a bare noun, it says whom a statement holds for: "in mice". */
  | 'scoping'
  /** It does so even after the verb. */
  | 'among'
  /** Before a figure, it sets a bound: "under 12". */
  | 'threshold'
  /** After "may" or "must", it opens the terms of the rule: "with a permit". */
  | 'terms'
  /** Binds what follows to the word just before it: "of", "that". */
  | 'binding'
  /** Opens a clause that only adds to the main one: "because", "which". */
  | 'opener'
  | 'time'
  /** A length of time, or how often. */
  | 'period'
  | 'and'
  | 'contrast'
  | 'auxiliary'
  | 'modal'
  /** What follows it is stated as a fact: "found". */
  | 'finding'
  /** Reports speech and adds no colour to it. */
  | 'saying'
  /** Opens a sentence, before punctuation, and does not change it: "Results:", "Well,". */
  | 'label'
  | 'negation'
  | 'condition'
  /** Weakens or bounds the clause that it is in: "usually", "up to". */
  | 'hedge'
  /** Makes a whole sentence somebody's say-so, or untrue: "critics", "myth". */
  | 'doubt'
  /** Fewer words after it would claim more: "all", "first", "against". */
  | 'narrowing'
  // These four go by a word's form.
  | 'figure'
  | 'symbol'
  | 'name'
  | 'participle';

export interface Lexicon {
  roles: Map<string, Role[]>;
  /** Roles that a word has by its ending. */
  endings?: [RegExp, Role][];
  /** How its phrases can be told apart. */
  grammar: 'english' | 'european' | 'clauses' | 'unknown';
  /** Gives a text one spelling for each figure and contraction. */
  respell?: (text: string) => string;
}

/** Lists are split at white space, and "_" joins the words of a set phrase. */
export function rolesOf(
  lists: Partial<Record<Role, string>>,
): Map<string, Role[]> {
  const roles = new Map<string, Role[]>();
  for (const [role, list] of Object.entries(lists) as [Role, string][]) {
    for (const entry of list.trim().split(/\s+/)) {
      const key = entry.replaceAll('_', ' ');
      roles.set(key, [...(roles.get(key) ?? []), role]);
    }
  }
  return roles;
}
