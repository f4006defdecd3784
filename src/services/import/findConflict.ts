import type { DocumentInfo } from '../../types/document';
import type { ImportConflict } from '../../types/importing';

export function findConflict(
  library: DocumentInfo[],
  { title, textHash }: Pick<DocumentInfo, 'title' | 'textHash'>,
): Omit<ImportConflict, 'fileName'> | null {
  const sameText = library.find(entry => entry.textHash === textHash);
  if (sameText) {
    return { kind: 'sameText', existing: sameText };
  }
  // File providers disagree on whether the accents in a name are composed.
  const composed = title.normalize();
  const sameTitle = library.find(entry => entry.title.normalize() === composed);
  return sameTitle ? { kind: 'sameTitle', existing: sameTitle } : null;
}
