import type { ReactNode } from 'react';
import { useDocument } from '../../hooks/useDocuments';
import { useRuns } from '../../hooks/useRuns';
import type { SourceDocument } from '../../types/document';
import type { AiRun } from '../../types/run';
import { Loaded } from '../common/Loaded';

interface Props {
  documentId: string;
  children(source: SourceDocument, runs: AiRun[]): ReactNode;
}

export function LoadedRuns({ documentId, children }: Props) {
  const storedDocument = useDocument(documentId);
  const storedRuns = useRuns(documentId);
  return (
    <Loaded query={storedDocument} subject="the document">
      {source => (
        <Loaded query={storedRuns} subject="saved results">
          {runs => children(source, runs)}
        </Loaded>
      )}
    </Loaded>
  );
}
