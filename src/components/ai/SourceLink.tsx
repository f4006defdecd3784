import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  /** Absent once the text has been replaced. The content then only shows. */
  onOpen?(): void;
  testID?: string;
  className: string;
  children: ReactNode;
}

/** Opens the Reader at a place in the document. */
export function SourceLink({ label, onOpen, testID, ...content }: Props) {
  return onOpen ? (
    <Touchable
      {...content}
      testID={testID}
      label={label}
      accessibilityHint="Opens the document at these words"
      onPress={onOpen}
    />
  ) : (
    <View {...content} />
  );
}
