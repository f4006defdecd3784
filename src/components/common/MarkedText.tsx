import { Text } from 'react-native';
import { reflowSnippet } from '../../evidence/display/reflow';
import type { Snippet } from '../../types/document';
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
  snippet: Snippet;
  markTestID?: string;
  numberOfLines?: number;
}

export function MarkedText({ snippet, markTestID, numberOfLines }: Props) {
  const { before, excerpt, after } = reflowSnippet(snippet);
  return (
    <Label variant="quote" numberOfLines={numberOfLines}>
      {before}
      <Mark testID={markTestID}>{excerpt}</Mark>
      {after}
    </Label>
  );
}

/** What `MarkedText` shows, for the name of a control that holds it. */
export function shownText(snippet: Snippet): string {
  const { before, excerpt, after } = reflowSnippet(snippet);
  return before + excerpt + after;
}
