import {
  EARLIER_VERSION,
  RUN_KIND_LABELS,
} from '../../constants/messages/results';
import type { DocumentInfo } from '../../types/document';
import type { Citation, Claim } from '../../types/run';
import {
  claimLabel,
  coverageLabel,
  endingLabel,
  placeLabel,
  shortfallLabel,
} from '../display/labels';
import { claimsInView, type NumberedClaim } from '../results/claimsInView';
import { leadOf } from '../results/lead';
import type { ShownRun } from '../results/selectResult';
import { atLineStart, escaperFor, heading, inline, joinBlocks } from './escape';

const SPACE_OR_SIGN = /[\s\p{P}\p{S}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Markdown ignores `**` that has a sign inside it and a letter outside. */
function padding(inside = ' ', outside = ' '): string {
  return SPACE_OR_SIGN.test(inside) && !SPACE_OR_SIGN.test(outside) ? ' ' : '';
}

/** The whole sentence, with the quoted words in bold unless they are all of it. */
function quoteInSentence({ before, words, after }: Citation): string {
  if (!LETTER_OR_DIGIT.test(before + after)) {
    return inline(before + words + after);
  }
  // Any star could pair with those that make the words bold.
  const escape = escaperFor(`**bold** ${before}**${words.trim()}**${after}`);
  const quoted = [...words];
  return [
    escape(before),
    padding(quoted[0], before.at(-1)),
    `**${escape(words.trim())}**`,
    padding(quoted.at(-1), after[0]),
    escape(after),
  ].join('');
}

function statement(claim: Claim): string {
  const text = claim.text.trim();
  const parts = [
    claim.term && `${claim.term} —`,
    claimLabel(claim) && `${claimLabel(claim)}:`,
    claim.wording === 'document' ? `“${text}”` : text,
  ];
  return atLineStart(inline(parts.filter(Boolean).join(' ').trim()));
}

function markedStatement({ claim, firstNumber }: NumberedClaim): string {
  const marks = claim.citations.map((_, i) => `[${firstNumber + i}]`);
  return [statement(claim), ...marks].join(' ');
}

function numberedQuotes({ claim, firstNumber }: NumberedClaim): string[] {
  return claim.citations.map((citation, i) => {
    // Such a claim has given the sentence already.
    const quote =
      claim.wording === 'document'
        ? inline(citation.words)
        : quoteInSentence(citation);
    return `[${firstNumber + i}] “${quote}” (${placeLabel(citation)})`;
  });
}

/** A brief that reads as well pasted into an email as it does in a Markdown viewer. */
export function runMarkdown(
  { title, textHash }: Pick<DocumentInfo, 'title' | 'textHash'>,
  run: ShownRun,
): string {
  const { cited, unverified } = claimsInView(run.items);
  const statements = [
    ...cited.map(markedStatement),
    ...unverified.map(({ claim }) => statement(claim)),
  ];
  const lead = leadOf(run) ? statements.splice(0, 1) : [];
  const notes = [
    coverageLabel(run),
    endingLabel(run),
    run.sourceHash !== textHash && `${EARLIER_VERSION} of the document`,
  ];
  return joinBlocks([
    heading(1, `${RUN_KIND_LABELS[run.kind]}: ${title}`),
    run.question ? `Question: ${inline(run.question)}` : '',
    shortfallLabel(run),
    ...lead,
    statements.map(line => `- ${line}`).join('\n'),
    cited.length > 0 ? heading(2, 'Quotes found') : '',
    ...cited.flatMap(numberedQuotes),
    notes.flatMap(note => (note ? `${note}.` : [])).join(' '),
  ]);
}
