import { Fragment } from 'react';
import { counted } from '../../constants/messages/numbers';
import { RUN_KIND_LABELS } from '../../constants/messages/results';
import { coverageLabel, mergeCoverage } from '../../evidence/display/coverage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Result } from '../../hooks/useResult';
import { useVisit } from '../../hooks/useVisit';
import type { SourceDocument, TextRange } from '../../types/document';
import { Button } from '../common/Button';
import { Label } from '../common/Label';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import type { CitationLinks } from './CitedClaim';
import { ContextUsed } from './ContextUsed';
import { CoverageStrip } from './CoverageStrip';
import { RunClaims } from './RunClaims';
import { RunShortfall } from './RunShortfall';
import { RunStatus } from './RunStatus';

interface Props {
  source: SourceDocument;
  result: Result;
  onClip(words: TextRange): void;
}

/** A finished result of any kind. */
export function ResultView({ source, result, onClip }: Props) {
  const { parts, kind } = result;
  const [first] = parts;
  const coverage = mergeCoverage(parts);
  const sent = coverage.contextRanges;
  const citations = parts.flatMap(run =>
    run.items.flatMap(claim => claim.citations),
  );
  const current = first.sourceHash === source.textHash;
  const partlyRead = coverage.contextChunkIndexes.length < coverage.chunkCount;
  const from = kind === 'summary' || kind === 'answer' ? kind : 'list';

  const visit = useVisit(source.id);
  const links: CitationLinks = {
    all: citations,
    live: current,
    open: citation =>
      visit({
        ranges: citations,
        index: citations.indexOf(citation),
        noun: 'Citation',
        from,
      }),
    clip: onClip,
  };

  useAnnouncement(
    `${RUN_KIND_LABELS[kind]} ready, with ${counted(citations.length, 'citation')}. ${coverageLabel(coverage)}.`,
  );

  return (
    <>
      {!current && (
        <Notice
          tint="changed"
          icon="time"
          title="Earlier version"
          details={[
            'The document was replaced after this was made, so its citations no longer open.',
          ]}
        />
      )}
      {first.question !== null && (
        <Label role="heading" variant="lead" className="px-1">
          {first.question}
        </Label>
      )}
      <CoverageStrip coverage={coverage} citations={citations} />
      {parts.map(run => (
        <Fragment key={run.id}>
          {run !== first && (
            <SectionTitle>{`From ${counted(run.contextRanges.length, 'more passage')}`}</SectionTitle>
          )}
          <RunShortfall run={run} result={result} />
          <RunClaims run={run} links={links} />
        </Fragment>
      ))}
      {result.continuing && current && <RunStatus {...result} />}
      {kind === 'summary' && current && partlyRead && !result.continuing && (
        <Button
          label="Read more"
          icon="book-outline"
          variant="tinted"
          disabled={!result.canStart}
          onPress={() => result.start({ continuesRunId: first.id })}
        />
      )}
      {sent.length > 0 && (
        <ContextUsed
          ranges={sent}
          text={current ? source.text : null}
          onOpen={index =>
            visit({ ranges: sent, index, noun: 'Passage', from })
          }
        />
      )}
    </>
  );
}
