import type { Sentence } from '../../../types/reading';
import { asData, numberedAmong, sentenceList } from '../reading/sentenceList';
import type { RunState } from '../runState';
import { languageOf } from './language';

type Asked = Pick<RunState, 'kind' | 'task' | 'question'>;

export function entriesAskedFor({ task }: Asked, sentences: Sentence[]) {
  return Math.min(task.mostClaims, numberedAmong(sentences).length);
}

function replyFormat({ kind }: Asked, sentences: Sentence[]): string {
  const language = languageOf(sentences.map(({ text }) => text).join(' '));
  const term = kind === 'glossary' ? '"term": "...", ' : '';
  return [
    'For each sentence, write one JSON object:',
    '- "quote": the first five words of the sentence, copied exactly.',
    '- "claim": the sentence shortened to at most 20 words. Use only its own words, in their order.',
    '',
    `Reply with only the objects, one on each line: {${term}"quote": "...", "claim": "..."}`,
    // An English prompt pulls a small model into English unless the language is named.
    ...(language === 'English'
      ? []
      : [
          `Write every claim in ${language ?? 'the language of its sentence'}.`,
        ]),
  ].join('\n');
}

export function writingPrompt(asked: Asked, sentences: Sentence[]): string {
  const { task, question } = asked;
  return [
    sentenceList(sentences),
    question !== null && `Question: ${asData(question)}`,
    task.request(entriesAskedFor(asked, sentences)),
    replyFormat(asked, sentences),
    task.ifNone,
  ]
    .filter(Boolean)
    .join('\n\n');
}
