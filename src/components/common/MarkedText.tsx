import { Text } from 'react-native';
import type { SnippetText } from '../../evidence/display/reflow';
import { Label } from './Label';

interface MarkProps {
  testID?: string;
  children: string;
}

/** The document's exact words: amber, and underlined so that colour is not the only sign. */
export function Mark(props: MarkProps) {
  return (
    <Text
      className="bg-highlight text-ink underline decoration-highlight-line web:decoration-2 web:underline-offset-4"
      {...props}
    />
  );
}

interface Props {
  /** Already reflowed for display. */
  snippet: SnippetText;
  markTestID?: string;
}

export function MarkedText({ snippet, markTestID }: Props) {
  return (
    <Label variant="quote">
      {snippet.before}
      <Mark testID={markTestID}>{snippet.excerpt}</Mark>
      {snippet.after}
    </Label>
  );
}

/** What `MarkedText` shows, for the name of a control that holds it. */
export function shownText({ before, excerpt, after }: SnippetText): string {
  return before + excerpt + after;
}
