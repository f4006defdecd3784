import type { Sentence } from '../../../types/reading';
import { languageReminder } from '../reading/language';
import { asData, sentenceList, statementsAmong } from '../reading/sentenceList';
import type { RunState } from '../runState';
import type { Draft } from './readReply';

type Asked = Pick<RunState, 'kind' | 'task' | 'question'>;

const FORMAT = `For each sentence, write one JSON object:
- "quote": the first five words of the sentence, copied exactly.
- "claim": the sentence cut to its main statement. Delete its opener, its brackets and its closing side remark. Keep all other words exactly as they are.`;

/** Without the second example, a small model starts its claim where the quote ends. */
const EXAMPLE = `Example: for "After a long debate, the board agreed to close the old mill in May, as the engineers had advised." write
{"quote": "After a long debate, the", "claim": "The board agreed to close the old mill in May."}
and for "The new pump will cost the town about $900 a year (see Table 2), which is less than the old one." write
{"quote": "The new pump will cost", "claim": "The new pump will cost the town about $900 a year."}`;
const GLOSSARY_EXAMPLE = `Example: for "In short, a weir is a low dam across a river (see Figure 2)." write
{"term": "weir", "quote": "In short, a weir is", "claim": "A weir is a low dam across a river."}`;

/** A model with little to list can pad its reply with an example, which says nothing of the document. */
export function echoesExample({ claim }: Draft): boolean {
  return (EXAMPLE + GLOSSARY_EXAMPLE).includes(JSON.stringify(claim));
}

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
