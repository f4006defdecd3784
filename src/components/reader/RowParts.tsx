import { Pressable, View } from 'react-native';
import type { ReaderPart } from '../../evidence/display/readerRows';
import type { TextRange } from '../../types/document';
import { Label } from '../common/Label';
import { Mark } from '../common/MarkedText';
import { Column } from '../common/Screen';

type ParagraphPart = Extract<ReaderPart, { kind: 'paragraph' }>;

export const partKey = (part: ReaderPart) =>
  part.kind === 'page' ? `page ${part.page}` : `text ${part.start}`;

function PageMarker({ page }: { page: number }) {
  return (
    <View className="flex-row items-center gap-3 py-4">
      <View className="h-px flex-1 bg-line" />
      <Label role="heading" variant="badge" tone="inkSecondary">
        Page {page}
      </Label>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}

function marked({ display, start, end }: ParagraphPart, highlight?: TextRange) {
  if (!highlight || highlight.end <= start || highlight.start >= end) {
    return display;
  }
  const from = Math.max(0, highlight.start - start);
  const to = highlight.end - start;
  return (
    <>
      {display.slice(0, from)}
      <Mark testID="highlight">{display.slice(from, to)}</Mark>
      {display.slice(to)}
    </>
  );
}

const TYPE_STYLES = {
  prose: 'reading',
  heading: 'readingHeading',
  verbatim: 'quote',
} as const;

interface Props {
  parts: ReaderPart[];
  highlight?: TextRange;
  onLongPress?(paragraph: TextRange): void;
  onPartHeight?(part: ReaderPart, height: number): void;
}

export function RowParts({
  parts,
  highlight,
  onLongPress,
  onPartHeight,
}: Props) {
  return (
    // The list cannot place a row of no height.
    <Column className="min-h-px px-6">
      {parts.map(part => (
        <View
          key={partKey(part)}
          onLayout={
            onPartHeight &&
            (event => onPartHeight(part, event.nativeEvent.layout.height))
          }
        >
          {part.kind === 'page' ? (
            <PageMarker page={part.page} />
          ) : (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onLongPress={() => onLongPress?.(part)}
              className={`pb-2 web:cursor-auto ${part.style === 'heading' ? 'pt-5' : 'pt-2'}`}
            >
              <Label
                variant={TYPE_STYLES[part.style]}
                role={part.style === 'heading' ? 'heading' : undefined}
              >
                {marked(part, highlight)}
              </Label>
            </Pressable>
          )}
        </View>
      ))}
    </Column>
  );
}
