import type { Sentence } from '../../../types/reading';
import { languageReminder } from '../reading/language';
import { asData, sentenceList, statementsAmong } from '../reading/sentenceList';
import type { RunState } from '../runState';

type Asked = Pick<RunState, 'kind' | 'task' | 'question'>;

const FORMAT = `For each sentence, write one JSON object:
- "quote": the first five words of the sentence, copied exactly.
- "claim": the sentence shortened to its main statement, of at most 20 words. Use only the sentence's own words, in their order.`;

/** A small model follows an example far better than a rule. With several, it starts to reword. */
const EXAMPLE = `Example: for "After a long debate, the board agreed to close the old mill in May (Table 2), as the engineers had advised in their report last winter." write
{"quote": "After a long debate, the", "claim": "The board agreed to close the old mill in May."}`;
const GLOSSARY_EXAMPLE = `Example: for "In short, a weir is a low dam across a river (see Figure 2)." write
{"term": "weir", "quote": "In short, a weir is", "claim": "A weir is a low dam across a river."}`;

export function entriesAskedFor({ task }: Asked, sentences: Sentence[]) {
  return Math.min(task.mostClaims, statementsAmong(sentences).length);
}

export function writingPrompt(asked: Asked, sentences: Sentence[]): string {
  const { kind, task, question } = asked;
  return [
    sentenceList(sentences),
    question !== null && `Question: ${asData(question)}`,
    task.request(entriesAskedFor(asked, sentences)),
    FORMAT,
    kind === 'glossary' ? GLOSSARY_EXAMPLE : EXAMPLE,
    `Reply with only the objects, one on each line.${languageReminder(sentences)}`,
    task.ifNone,
  ]
    .filter(Boolean)
    .join('\n\n');
}
