import { useStoredSettings } from '../../hooks/useSettings';
import { useStorageProblems } from '../../hooks/useStorage';
import { ErrorNotice, Notice } from './Notice';

export function StorageProblems() {
  const problems = useStorageProblems();
  const settings = useStoredSettings();
  return (
    <>
      <ErrorNotice error={settings.error} onRetry={settings.refetch} />
      {problems.length > 0 && (
        <Notice
          tint="changed"
          icon="warning"
          title="Some saved data could not be read"
          details={problems}
        />
      )}
    </>
  );
}
