import { TASKS, type TaskName } from '../../src/evidence/runs/tasks';
import {
  countWords,
  keyTerms,
  sharedShare,
} from '../../src/evidence/runs/wording';
import {
  importanceAmong,
  sentencesOf,
  statementsOf,
  type Sentence,
} from './standInSentences';
import { mainClause, quoteFrom } from './standInWording';

type Picker = (
  sentences: Sentence[],
  count: number,
  question: string,
) => Sentence[];

const FIRM_ACTION =
  /\b(?:must|should|needs? to|agreed to|action item|to-?do|will (?!be |not |have )\w+|muss|müssen|sollte?n?|doit|doivent|deben?)\b|должн|必须|应该|需要|必要|해야/i;
const DEFINITION =
  /^\**\p{Lu}[^:,.]{2,30}: \p{Ll}.{15}|\b(?:is defined as|refers to|is called|known as|stands for|heißt)\b|^[^,]{2,30} (?:is an?|means) |是指|称为|とは/u;

function bestFirst(
  sentences: Sentence[],
  score: (sentence: Sentence) => number,
): Sentence[] {
  return [...sentences].sort((a, b) => score(b) - score(a));
}

function evenParts(sentences: Sentence[], count: number): Sentence[][] {
  const edge = (index: number) =>
    Math.round((index * sentences.length) / count);
  return Array.from({ length: count }, (_, index) =>
    sentences.slice(edge(index), edge(index + 1)),
  ).filter(part => part.length > 0);
}

/** The best statement of each part. A document's opening usually holds its lead. */
const mainPoints: Picker = (sentences, count) => {
  const importance = importanceAmong(sentences);
  return evenParts(statementsOf(sentences, count), count).map(
    part => bestFirst(part, importance)[0],
  );
};

const sectionOpenings: Picker = (sentences, count, question) => {
  const openings = statementsOf(sentences, count).filter(
    ({ heading }, index, all) =>
      heading !== null && heading !== all[index - 1]?.heading,
  );
  return openings.length < 3
    ? mainPoints(sentences, count, question)
    : evenParts(openings, count).map(([first]) => first);
};

/** The sentences with most of the question's rarer words. */
const answers: Picker = (sentences, count, question) => {
  const asked = keyTerms(question);
  const rarity = (term: string) =>
    Math.log(
      1 +
        sentences.length /
          sentences.filter(({ terms }) => terms.has(term)).length,
    );
  const score = ({ terms }: Sentence) =>
    [...asked].reduce(
      (sum, term) => sum + (terms.has(term) ? rarity(term) : 0),
      0,
    );
  const related = sentences.filter(
    ({ terms }) => sharedShare(asked, terms) > 0,
  );
  const ranked = bestFirst(statementsOf(related, 1), score);
  return ranked
    .slice(0, count)
    .filter(sentence => score(sentence) >= 0.8 * score(ranked[0]));
};

function matching(pattern: RegExp): Picker {
  return (sentences, count) =>
    sentences
      .filter(
        ({ text }) =>
          pattern.test(text) &&
          countWords(text) >= 4 &&
          !/^["“]|[?？]$/.test(text),
      )
      .slice(0, count);
}

const PICKERS: Record<TaskName, Picker> = {
  summary: mainPoints,
  readMore: mainPoints,
  keyPoints: mainPoints,
  answer: answers,
  outline: sectionOpenings,
  actionItems: matching(FIRM_ACTION),
  glossary: matching(DEFINITION),
};

function dataAfter<Data>(label: RegExp, lines: string[]): Data[] {
  return lines
    .filter(line => label.test(line))
    .map(line => JSON.parse(line.replace(label, '')));
}

function requestIn(lines: string[]) {
  return (Object.keys(TASKS) as TaskName[])
    .flatMap(name =>
      Array.from({ length: TASKS[name].maxClaims }, (_, index) => ({
        name,
        count: index + 1,
      })),
    )
    .find(({ name, count }) => lines.includes(TASKS[name].request(count)));
}

/** Answers one of the app's prompts with sentences picked from its passages. It repairs nothing. */
export function standInReply(prompt: string): string {
  const lines = prompt.split('\n');
  const request = requestIn(lines);
  if (!request) {
    return '[]';
  }
  const sentences = dataAfter<string[]>(/^Passage \d+: /, lines).flatMap(
    sentencesOf,
  );
  const [question = ''] = dataAfter<string>(/^Question: /, lines);
  const picked = PICKERS[request.name](sentences, request.count, question);
  return JSON.stringify(
    picked.map(({ text, heading }) => ({
      quote: quoteFrom(text),
      claim:
        request.name === 'outline' && heading
          ? `${heading}: ${mainClause(text)}`
          : mainClause(text),
    })),
  );
}
