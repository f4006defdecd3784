import {
  countVerbs,
  followsPause,
  hasVerb,
  isContent,
  isIdle,
  isPlain,
  isVerb,
  phrasesOf,
  without,
  withPause,
} from './phrases';
import { has, is, type Word } from './words';

function isOneClause(words: Word[]): boolean {
  return (
    countVerbs(words) <= 1 &&
    !has(words, 'opener', 'saying', 'finding', 'condition') &&
    words.every(word => word.key !== 'that')
  );
}

/** "In June, the bridge closed" as "The bridge closed, in June". With a second clause, the phrase would change owners. */
function openingMovedBack(words: Word[]): Word[] | null {
  const [opening, main, ...rest] = phrasesOf(words);
  if (!main) {
    return null;
  }
  if (opening[0].key === 'according to') {
    return [...main, ...rest.flat(), ...withPause(opening, ',')];
  }
  // As a condition it must be matched, since a closing phrase is more easily left out.
  const [first, ...others] = opening;
  const moved: Word = {
    ...first,
    pause: ',',
    roles: [...first.roles, 'condition'],
  };
  return is(first, 'preposition', 'condition', 'time') && isOneClause(main)
    ? [...main, moved, ...others, ...rest.flat()]
    : null;
}

/** "The owner of the mill" as "the mill's owner". */
function ownerMovedForward(words: Word[]): Word[] | null {
  const at = words.findIndex(
    (word, of) =>
      word.key === 'of' &&
      words[of - 2]?.key === 'the' &&
      words[of + 1]?.key === 'the',
  );
  const owner = words[at + 2];
  const endsThere =
    !words[at + 3] || !isPlain(words[at + 3]) || isVerb(words, at + 3);
  return at !== -1 && owner && isPlain(owner) && endsThere
    ? [
        ...words.slice(0, at - 1),
        owner,
        { ...owner, key: 's', roles: ['symbol'] },
        words[at - 1],
        ...words.slice(at + 3),
      ]
    : null;
}

/** "Im Mai öffnet das Bad" as "Das Bad öffnet im Mai". German nouns show by their capitals. */
export function subjectMovedForward(words: Word[]): Word[][] {
  const verb = words.findIndex(
    (word, at) =>
      is(words[at - 1], 'name', 'figure') &&
      (word.roles.length === 0 || is(word, 'auxiliary')) &&
      /^d(?:er|ie|as)$/.test(words[at + 1]?.key) &&
      is(words[at + 2], 'name') &&
      !is(words[at + 3], 'binding'),
  );
  return verb > 0 &&
    is(words[0], 'preposition') &&
    !words.slice(0, verb + 1).some(followsPause)
    ? [
        [
          ...words.slice(verb + 1, verb + 3),
          words[verb],
          ...words.slice(0, verb),
          ...words.slice(verb + 3),
        ],
      ]
    : [];
}

/** '"It is late," Ann said' as "Ann said it is late". */
function sayerMovedForward(words: Word[]): Word[] | null {
  const phrases = phrasesOf(words);
  const tag = phrases.pop() ?? [];
  const verb = [tag[0], tag.at(-1)].find(word => is(word, 'saying'));
  return verb && phrases.length > 0 && tag.length > 1
    ? [...tag.filter(word => word !== verb), verb, ...phrases.flat()].map(
        word => (tag.includes(word) ? { ...word, pause: '' } : word),
      )
    : null;
}

/** "The plan was approved by the council in May" as "The council approved the plan in May". */
function madeActive(words: Word[]): Word[] | null {
  const at = words.findIndex(word => /^(?:was|were)$/.test(word.key));
  if (at < 1 || words[at + 2]?.key !== 'by') {
    return null;
  }
  const object = words.slice(0, at);
  const tail = words.slice(at + 3);
  const end = tail.findIndex(
    word =>
      word.pause === ',' || (is(word, 'preposition') && !is(word, 'binding')),
  );
  const agent = end === -1 ? tail : tail.slice(0, end);
  const rest = tail.slice(agent.length);
  const isSimple =
    phrasesOf(object).length === 1 &&
    !hasVerb(object) &&
    !hasVerb(agent) &&
    (rest.length === 0 || is(rest[0], 'preposition')) &&
    !has(words, 'negation', 'condition', 'doubt', 'hedge', 'narrowing');
  return isSimple ? [...agent, words[at + 1], ...object, ...rest] : null;
}

/** "We present Tidewatch, a tool that predicts floods" as "Tidewatch is a tool that…" and "Tidewatch predicts floods". */
export function descriptionsStated(words: Word[]): Word[][] {
  const live = without(words, isIdle);
  const [we, verb, name, article] = live;
  const isPresented =
    we?.key === 'we' &&
    /^(?:present|propose|introduce|describe)$/.test(verb?.key) &&
    is(name, 'name') &&
    is(article, 'indefinite') &&
    followsPause(article);
  if (!isPresented) {
    return [];
  }
  const start = words.findIndex(
    word => word.key === article.key && followsPause(word),
  );
  const description = withPause(words.slice(start), '');
  const copula: Word = {
    ...verb,
    key: 'is',
    roles: ['auxiliary'],
    standIns: [],
  };
  const relative = description.findIndex(
    (word, at) => at > 0 && !isContent(word) && !isIdle(word),
  );
  return [
    [name, copula, ...description],
    ...(description[relative]?.key === 'that'
      ? [[name, ...description.slice(relative + 1)]]
      : []),
  ];
}

/** The words as they are, and in each other order that means the same. */
export function arrangementsOf(words: Word[]): Word[][] {
  return [
    words,
    openingMovedBack(words),
    sayerMovedForward(words),
    madeActive(words),
    ownerMovedForward(words),
  ].filter(arrangement => arrangement !== null);
}
