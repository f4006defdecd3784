import { CJK_LETTERS } from '../../document/scripts';
import {
  foldCase,
  INVISIBLES,
  plainForms,
  plainPunctuation,
  SOFT_HYPHEN,
  SPACED_LETTERS,
} from '../../document/typography';
import type { Lexicon, Role } from './lexicons/lexicon';

/** A word, a set phrase, a figure or a sign. */
export interface Word {
  /** The same for any two spellings that mean the same. */
  key: string;
  roles: Role[];
  /** The punctuation before it. */
  pause: '' | ',' | ';' | ':' | '.';
  isBracketed: boolean;
  /** The keys of other words that a claim may put in its place. */
  standIns: string[][];
}

const LONGEST_PHRASE = 4;

const UNSEEN = new RegExp(`[${INVISIBLES}${SOFT_HYPHEN}]`, 'g');
const LONG_DASH = /[—―、]|--|(?<!\d) [-–] /g;
const TOKEN = new RegExp(
  `(?:\\d+|(?<!\\S)\\.\\d+)(?:[.,:]\\d+)*(?:-[a-z]+)*|[${SPACED_LETTERS}](?:-?[${SPACED_LETTERS}\\d])*|!=|\\S`,
  'g',
);
const LETTER = new RegExp(`[${SPACED_LETTERS}${CJK_LETTERS}]`);

function tokensOf(text: string, { respell }: Lexicon): string[] {
  const plain = plainForms(text)
    .normalize('NFC')
    .replace(UNSEEN, '')
    .replace(/\s+/g, ' ')
    .replace(LONG_DASH, ' , ')
    .replaceAll('。', '. ');
  const typed = plainPunctuation(plain);
  return (respell?.(typed) ?? typed).match(TOKEN) ?? [];
}

/** How many tokens the word or set phrase at `at` has, and its key. */
function phraseAt(
  keys: string[],
  at: number,
  { roles, grammar }: Lexicon,
): [number, string] {
  for (let length = LONGEST_PHRASE; length > 1; length -= 1) {
    const parts = keys.slice(at, at + length);
    const key = parts.join(grammar === 'clauses' ? '' : ' ');
    if (roles.has(key)) {
      return [parts.length, key];
    }
  }
  return [1, keys[at]];
}

function rolesFor(token: string, key: string, lexicon: Lexicon): Role[] {
  const listed = /^(?:May|US|IT|WHO)$/.test(token)
    ? undefined
    : lexicon.roles.get(key);
  if (listed) {
    return /..[^e]ed$/.test(key) ? [...listed, 'participle'] : listed;
  }
  if (!LETTER.test(key)) {
    return [/\d/.test(key) ? 'figure' : 'symbol'];
  }
  const roles = (lexicon.endings ?? [])
    .filter(([ending]) => ending.test(key))
    .map(([, role]) => role);
  return token[0] === key[0] ? roles : [...roles, 'name'];
}

export function wordsOf(text: string, lexicon: Lexicon): Word[] {
  const tokens = tokensOf(text, lexicon);
  const keys = tokens.map(foldCase);
  const words: Word[] = [];
  let pause: Word['pause'] = '';
  let depth = 0;
  for (let at = 0; at < tokens.length; at += 1) {
    const token = tokens[at];
    if (token === ',' || token === ';' || token === ':' || token === '.') {
      pause = token;
    } else if ('([)]'.includes(token)) {
      depth = Math.max(0, depth + ('(['.includes(token) ? 1 : -1));
    } else if (!`"'!`.includes(token)) {
      const [length, key] = phraseAt(keys, at, lexicon);
      const roles = rolesFor(token, key, lexicon);
      // "5 mW" is not "5 MW", and "No, taxes rose" is not "No taxes rose".
      const isUnit = token.length <= 3 && is(words.at(-1), 'figure');
      const isReply =
        words.length === 0 &&
        roles.includes('negation') &&
        keys[at + 1] === ',';
      words.push({
        key: isUnit && length === 1 ? token : key + (isReply ? ',' : ''),
        roles,
        pause,
        isBracketed: depth > 0,
        standIns: [],
      });
      pause = '';
      at += length - 1;
    }
  }
  return words;
}

/** Whether the word has any of the roles. */
export function is(word: Word | undefined, ...roles: Role[]): boolean {
  return word !== undefined && word.roles.some(role => roles.includes(role));
}

export function has(words: Word[], ...roles: Role[]): boolean {
  return words.some(word => is(word, ...roles));
}

export function keysOf(words: Word[]): string[] {
  return words.map(word => word.key);
}
