import {
  QUOTE_FOUND,
  RUN_KIND_LABELS,
  UNVERIFIED_CLAIM,
} from '../../constants/messages/results';
import type { AiRun, Citation, Claim } from '../../types/run';
import { coverageLabel, mergeCoverage } from '../display/coverage';
import { placeLabel, shortfallLabel } from '../display/labels';
import { reflowSnippet } from '../display/reflow';
import { atLineStart, heading, inline, joinBlocks } from './escape';

const SPACE_OR_SIGN = /[\s\p{P}\p{S}]/u;

/** Markdown ignores `**` that has a sign inside it and a letter outside. */
function padding(inside = ' ', outside = ' '): string {
  return SPACE_OR_SIGN.test(inside) && !SPACE_OR_SIGN.test(outside) ? ' ' : '';
}

/** The whole sentence, with the quoted words in bold. */
function citationBlock(citation: Citation): string {
  const { before, excerpt, after } = reflowSnippet(citation);
  const quoted = [...excerpt];
  const sentence = [
    inline(before),
    padding(quoted[0], before.at(-1)),
    `**${inline(excerpt.trim())}**`,
    padding(quoted.at(-1), after[0]),
    inline(after),
  ].join('');
  return [
    `> ${atLineStart(sentence)}`,
    '>',
    `> — ${QUOTE_FOUND}, ${placeLabel(citation)}`,
  ].join('\n');
}

function claimBlocks({ text, citations, supported }: Claim): string[] {
  const statement = inline(text.trim());
  if (supported) {
    return [atLineStart(statement), ...citations.map(citationBlock)];
  }
  return [`**${UNVERIFIED_CLAIM}:** ${statement}`];
}

/** `runs` is one result: a run followed by its "Read more" runs. */
export function runMarkdown(documentTitle: string, runs: AiRun[]): string {
  const [first] = runs;
  const claims = runs.flatMap(run => run.items);
  const finished = runs.filter(run => run.status === 'done');
  return joinBlocks([
    heading(1, `${RUN_KIND_LABELS[first.kind]}: ${documentTitle}`),
    first.question ? `Question: ${inline(first.question)}` : '',
    coverageLabel(mergeCoverage(finished)),
    shortfallLabel({ ...first, items: claims }),
    ...claims.filter(claim => claim.supported).flatMap(claimBlocks),
    ...claims.filter(claim => !claim.supported).flatMap(claimBlocks),
  ]);
}
