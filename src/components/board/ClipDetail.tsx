import { useState } from 'react';
import { quoteAsRead } from '../../evidence/clips/quoteAsRead';
import { useDeleteClip, useVerifyClip } from '../../hooks/useClips';
import { useDocuments } from '../../hooks/useDocuments';
import { useVisit } from '../../hooks/useVisit';
import type { Clip, Verification } from '../../types/clip';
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
  // A file from another app can change the source while this screen is open.
  const verdict = verify.data?.status === clip.status ? verify.data : undefined;
  const freshHash =
    verdict?.status === 'unavailable' ? undefined : verdict?.currentHash;

  function show(found?: Verification) {
    const { start, end, quote } = clip;
    const places = found?.status === 'changed' ? found.ranges : [];
    visit({
      ranges: places.length > 0 ? places : [{ start, end, excerpt: quote }],
      index: 0,
      noun: 'Place',
      from: 'clip',
    });
  }

  const openInSource = () =>
    clip.status === 'changed'
      ? verify.mutate(undefined, { onSuccess: show })
      : show();

  return (
    <ScrollColumn>
      <Card className="items-start gap-3 p-4">
        <StatusBadge status={clip.status} />
        <Quote selectable variant="reading">
          {quoteAsRead(clip)}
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
          disabled={!entry || verify.isPending}
          onPress={openInSource}
        />
      </WrapRow>
      {verdict && <Verdict verification={verdict} />}
      <ErrorNotice error={verify.error} onRetry={verify.mutate} />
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
