import {
  followsPause,
  hasVerb,
  isContent,
  isIdle,
  isVerb,
  phrasesOf,
  without,
  withPause,
} from './phrases';
import { has, is, type Word } from './words';

function isOneClause(words: Word[]): boolean {
  const verbs = words.filter(
    (_, at) => isVerb(words, at) && !isVerb(words, at - 1),
  );
  return (
    verbs.length <= 1 &&
    !has(words, 'opener', 'saying', 'finding', 'condition') &&
    words.every(word => word.key !== 'that')
  );
}

/** "In June, the bridge closed" as "The bridge closed, in June". With a second clause, the phrase would change owners. */
function openingMovedBack(words: Word[]): Word[] | null {
  const [opening = [], main, ...rest] = phrasesOf(words);
  const coversAll = opening[0]?.key === 'according to';
  if (coversAll && main) {
    return [...main, ...rest.flat(), ...withPause(opening, ',')];
  }
  return main && is(opening[0], 'preposition', 'condition') && isOneClause(main)
    ? [...main, ...withPause(opening, ','), ...rest.flat()]
    : null;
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
  ].filter(arrangement => arrangement !== null);
}
