import { useStorageProblems } from '../../hooks/useStorage';
import { Notice } from './Notice';

export function StorageProblems() {
  const problems = useStorageProblems();
  return (
    problems.length > 0 && (
      <Notice
        tint="changed"
        icon="warning"
        title="Some saved data could not be read"
        details={problems}
      />
    )
  );
}
