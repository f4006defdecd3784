import { useMemo } from 'react';
import { counted } from '../../constants/messages/numbers';
import { countBlankPages } from '../../evidence/display/blankPages';
import { pageAt } from '../../document/pages';
import type { SourceDocument } from '../../types/document';
import { DOCUMENT_KINDS } from '../common/documentKinds';
import { Header } from '../common/Header';
import { Meter } from '../common/Meter';
import { ReaderNote } from './ReaderNote';

interface Props {
  source: SourceDocument;
  offset: number;
}

export function ReaderHeader({ source, offset }: Props) {
  const blankPages = useMemo(() => countBlankPages(source), [source]);
  const page = pageAt(source.pageStarts, offset);
  const fraction = offset / source.text.length;
  const place =
    page === null
      ? `${Math.round(fraction * 100)}%`
      : `page ${page} of ${source.pageStarts.length}`;
  return (
    <>
      <Header
        title={source.title}
        subtitle={`${DOCUMENT_KINDS[source.kind].name} · ${place}`}
      >
        <Meter thin label="Reading progress" fraction={fraction} />
      </Header>
      {blankPages > 0 && (
        <ReaderNote>
          {counted(blankPages, 'page')} {blankPages === 1 ? 'has' : 'have'} no
          selectable text
        </ReaderNote>
      )}
    </>
  );
}
