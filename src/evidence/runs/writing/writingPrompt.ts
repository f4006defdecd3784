import type { Sentence } from '../../../types/reading';
import { languageReminder } from '../reading/language';
import { asData, sentenceList, statementsAmong } from '../reading/sentenceList';
import type { RunState } from '../runState';
import type { Draft } from './readReply';

type Asked = Pick<RunState, 'kind' | 'task' | 'question'>;

const FORMAT = `For each sentence, write one JSON object:
- "quote": the first five words of the sentence, copied exactly.
- "claim": the sentence word for word, without its fillers, its brackets and its closing side remark. Only delete: never change, add or move a word.`;

/** Without the first example, a small model starts its claim where the quote ends. Without the second, it rewords speech. */
const EXAMPLE = `Example: for "The new pump will cost the town about $900 a year (see Table 2), which is less than the old one." write
{"quote": "The new pump will cost", "claim": "The new pump will cost the town about $900 a year."}
and for "So, um, the board is gonna close the the old mill, you know, in May." write
{"quote": "So, um, the board is", "claim": "The board is gonna close the old mill in May."}`;
/** Asked only for a sentence's first words, the model quotes any that mentions the term. */
const GLOSSARY_FORMAT = `For each term, write one JSON object: {"term": "...", "quote": "...", "claim": "..."}
- "quote": the exact words that define it. They are checked by a text search, so do not change, skip or add any word.
- "claim": the term with its definition, in the sentence's own words.`;

/** A model with little to list can pad its reply with an example, which says nothing of the document. */
export function echoesExample({ claim, quotes }: Draft): boolean {
  return [claim, ...quotes].some(it => EXAMPLE.includes(JSON.stringify(it)));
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
    ...(kind === 'glossary' ? [GLOSSARY_FORMAT] : [FORMAT, EXAMPLE]),
    `Reply with only the objects, one on each line.${languageReminder(sentences)}`,
    task.ifNone,
  ]
    .filter(Boolean)
    .join('\n\n');
}
