import type { DocumentKind } from '../../types/document';
import type { IconName } from './Icon';

export const DOCUMENT_KINDS: Record<
  DocumentKind,
  { badge: string; name: string; icon: IconName }
> = {
  pdf: { badge: 'PDF', name: 'PDF', icon: 'document-text' },
  text: { badge: 'TXT', name: 'Text', icon: 'reader' },
  markdown: { badge: 'MD', name: 'Markdown', icon: 'code-slash' },
};
