import {
  useImportProgress,
  type Importing,
  type OpenConflict,
} from '../../hooks/useImport';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Meter } from '../common/Meter';
import { Notice } from '../common/Notice';
import { ProgressCard } from '../common/ProgressCard';

function ConflictDialog({ kind, fileName, existing, choose }: OpenConflict) {
  const skip = () => choose('skip');
  const cancel = { label: 'Cancel', variant: 'plain', onPress: skip } as const;
  return kind === 'sameText' ? (
    <Dialog
      title="Already in your library"
      message={`“${fileName}” has the same text as “${existing.title}”.`}
      onDismiss={skip}
      actions={[
        {
          label: 'Import copy',
          variant: 'tinted',
          onPress: () => choose('both'),
        },
        { label: 'Open existing', onPress: () => choose('existing') },
        cancel,
      ]}
    />
  ) : (
    <Dialog
      title="Same title, different text"
      message={`“${existing.title}” is already in your library. Replacing it removes its old text. Its clips and results stay, marked as from that earlier version.`}
      onDismiss={skip}
      actions={[
        {
          label: 'Replace existing',
          variant: 'dangerTinted',
          onPress: () => choose('existing'),
        },
        { label: 'Keep both', onPress: () => choose('both') },
        cancel,
      ]}
    />
  );
}

export function ImportStatus({
  conflict,
  failures,
  cancel,
  dismissFailures,
}: Importing) {
  const progress = useImportProgress();
  return (
    <>
      {progress && !conflict && (
        <ProgressCard
          step={
            progress.fileCount > 1
              ? `Importing ${progress.fileNumber} of ${progress.fileCount}`
              : 'Importing'
          }
          detail={progress.fileName}
        >
          <Meter label="Import progress" fraction={progress.fraction} />
          <Button label="Cancel" variant="tinted" onPress={cancel} />
        </ProgressCard>
      )}
      {failures.map(({ fileName, message }, index) => (
        <Notice
          key={index}
          tint="danger"
          icon="alert-circle"
          title={`“${fileName}” was not imported`}
          details={[message]}
        >
          {index === failures.length - 1 && (
            <Button label="Dismiss" onPress={dismissFailures} />
          )}
        </Notice>
      ))}
      {conflict && <ConflictDialog {...conflict} />}
    </>
  );
}
