import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { WordsInContext } from '../../types/document';
import { Label } from './Label';

interface MarkProps {
  testID?: string;
  children: ReactNode;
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
  snippet: WordsInContext;
  markTestID?: string;
}

export function MarkedText({ snippet, markTestID }: Props) {
  return (
    <Label variant="quote">
      {snippet.before}
      <Mark testID={markTestID}>{snippet.words}</Mark>
      {snippet.after}
    </Label>
  );
}
