import { useState } from 'react';
import { reflowQuote } from '../../evidence/display/reflow';
import { useDeleteClip, useVerifyClip } from '../../hooks/useClips';
import { useDocuments } from '../../hooks/useDocuments';
import { useVisit } from '../../hooks/useVisit';
import type { Clip } from '../../types/clip';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/Dialog';
import { ErrorNotice } from '../common/Notice';
import { ScrollColumn } from '../common/Screen';
import { WrapRow } from '../common/WrapRow';
import { ClipFacts } from './ClipFacts';
import { ClipNotesForm } from './ClipNotesForm';
import { HashCaption } from './HashCaption';
import { Quote } from './Quote';
import { StatusBadge } from './StatusBadge';
import { Verdict } from './Verdict';

export function ClipDetail({ clip }: { clip: Clip }) {
  const entry = useDocuments().data?.find(({ id }) => id === clip.documentId);
  const verify = useVerifyClip(clip.id);
  const deleteClip = useDeleteClip(clip.id);
  const visit = useVisit(clip.documentId);
  const [deleting, setDeleting] = useState(false);
  const verdict = verify.data;
  const freshHash =
    verdict?.status === 'unavailable' ? undefined : verdict?.currentHash;

  return (
    <ScrollColumn>
      <Card className="items-start gap-3 p-4">
        <StatusBadge status={clip.status} />
        <Quote selectable variant="reading">
          {reflowQuote(clip.quote)}
        </Quote>
      </Card>
      <WrapRow className="gap-y-2">
        <Button
          grow
          label="Verify"
          icon="shield-checkmark-outline"
          disabled={verify.isPending}
          onPress={verify.mutate}
        />
        <Button
          grow
          label="Open in source"
          icon="book-outline"
          variant="tinted"
          disabled={!entry}
          onPress={() =>
            visit({
              ranges: [{ ...clip, excerpt: clip.quote }],
              index: 0,
              from: 'clip',
            })
          }
        />
      </WrapRow>
      {verdict && <Verdict verification={verdict} />}
      <ErrorNotice error={verify.error} />
      <ClipFacts
        clip={clip}
        currentHash={verdict ? freshHash : entry?.textHash}
      />
      <HashCaption />
      <ClipNotesForm clip={clip} />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="dangerTinted"
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <ConfirmDialog
          title="Delete this clip?"
          message="Its topic and note go with it. The document is not affected."
          onConfirm={deleteClip.mutate}
          onDismiss={() => setDeleting(false)}
        />
      )}
    </ScrollColumn>
  );
}
