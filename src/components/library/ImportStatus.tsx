import { notImported } from '../../constants/messages/importing';
import {
  useImportProgress,
  useImports,
  type ImportUnderWay,
} from '../../hooks/useImport';
import { Button } from '../common/Button';
import { Meter } from '../common/Meter';
import { Notice } from '../common/Notice';
import { ProgressCard } from '../common/ProgressCard';

export function ImportProgressCard({
  fileName,
  fileNumber,
  fileCount,
  fraction,
  cancel,
}: ImportUnderWay) {
  return (
    <ProgressCard
      step={
        fileCount > 1 ? `Importing ${fileNumber} of ${fileCount}` : 'Importing'
      }
      detail={fileName}
    >
      <Meter label="Import progress" fraction={fraction} />
      <Button label="Cancel" variant="tinted" onPress={cancel} />
    </ProgressCard>
  );
}

export function ImportStatus() {
  const { conflict, failures, dismissFailures } = useImports();
  const progress = useImportProgress();
  return (
    <>
      {progress && !conflict && <ImportProgressCard {...progress} />}
      {failures.map(({ fileName, message }, index) => (
        <Notice
          key={index}
          tint="danger"
          icon="alert-circle"
          title={notImported(fileName)}
          details={[message]}
        >
          {index === failures.length - 1 && (
            <Button label="Dismiss" onPress={dismissFailures} />
          )}
        </Notice>
      ))}
    </>
  );
}
