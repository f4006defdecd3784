import { blocksIn } from '../../../document/blocks';
import { sentencesIn } from '../../../document/sentences';
import type { SourceText } from '../../../types/document';
import type { Sentence } from '../../../types/reading';
import { lexiconOf } from '../../wording/language';
import { has, wordsOf } from '../../wording/words';

const LONGEST_LIST = 4000;

/** The words before a list item's list, where they limit it, as "Tenants must not:" does. */
export function limitingLeadIn(source: SourceText, item: Sentence): Sentence[] {
  if (item.kind !== 'listItem') {
    return [];
  }
  const start = Math.max(0, item.start - LONGEST_LIST);
  const [own, ...above] = blocksIn(source, { start, end: item.start + 1 })
    .filter(({ kind }) => kind !== 'aside' && kind !== 'footnote')
    .reverse();
  const opener = above.find(
    it => it.kind !== 'listItem' || it.level < own.level,
  );
  const leadIn = opener && sentencesIn(source, opener).at(-1);
  if (!leadIn || /[.!?。]$/.test(leadIn.text)) {
    return [];
  }
  const lexicon = lexiconOf([own, ...above].map(({ text }) => text).join(' '));
  const mayLimit =
    lexicon.grammar === 'unknown'
      ? /[:：]$/.test(leadIn.text)
      : has(
          wordsOf(leadIn.text, lexicon),
          'negation',
          'condition',
          'hedge',
          'doubt',
          'narrowing',
        );
  return mayLimit ? [leadIn] : [];
}
