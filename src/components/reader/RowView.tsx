import { memo, useCallback, type Ref } from 'react';
import { Pressable, View, type ViewInstance } from 'react-native';
import { overlaps } from '../../document/ranges';
import {
  extentOf,
  readingOf,
  readRangeOf,
  sliceReading,
} from '../../document/reading';
import type { PageRow, ReaderRow } from '../../evidence/display/readerRows';
import { isCellEdge } from '../../evidence/display/tables';
import type { SourceText, TextRange } from '../../types/document';
import type { Block } from '../../types/reading';
import { Label } from '../common/Label';
import { BlockView } from './BlockView';
import type { RowBoxes } from './rowBoxes';

const COLUMN = 'w-full max-w-column self-center px-6';
const NEXT_WORD = /^[^\s-]{1,12}/;

function pageName({ page, lastBlankPage }: PageRow): string {
  if (lastBlankPage === null) {
    return `Page ${page}`;
  }
  return lastBlankPage === page
    ? `Page ${page} has no text`
    : `Pages ${page}–${lastBlankPage} have no text`;
}

/** A block as far as the word at an offset. Of a table row's cells, only that word's keeps its text. */
function upTo(block: Block, offset: number): Block {
  const { start } = readRangeOf(block, { start: offset, end: offset });
  const end =
    start + (NEXT_WORD.exec(block.text.slice(start))?.[0].length ?? 0);
  const { spans } = sliceReading(block, { start: 0, end });
  const edges = block.spans.filter(isCellEdge);
  const cell = spans.filter(isCellEdge).length;
  const words = spans.slice(spans.map(isCellEdge).lastIndexOf(true) + 1);
  return {
    ...block,
    ...readingOf([...edges.slice(0, cell), ...words, ...edges.slice(cell)]),
  };
}

interface Props {
  source: SourceText;
  row: ReaderRow;
  boxes: RowBoxes;
  marks: TextRange[];
  /** Words inside a text cannot be measured on a phone, so those before them are laid out unseen. */
  gauge?: { offset: number; ref: Ref<ViewInstance> };
  onLongPress(words: TextRange): void;
}

export const RowView = memo(
  ({ source, row, boxes, marks, gauge, onLongPress }: Props) => {
    const ref = useCallback(
      (box: ViewInstance | null) => boxes.attach(row, box),
      [boxes, row],
    );

    if (row.kind === 'page') {
      return (
        <View
          ref={ref}
          className={`${COLUMN} flex-row items-center gap-3 py-2`}
        >
          <View className="h-px flex-1 bg-line" />
          <Label
            role="heading"
            variant="detail"
            tone="inkSecondary"
            className="shrink text-center"
          >
            {pageName(row)}
          </Label>
          <View className="h-px flex-1 bg-line" />
        </View>
      );
    }

    return (
      <Pressable
        ref={ref}
        accessible={false}
        tabIndex={-1}
        onLongPress={() => row.text && onLongPress(extentOf(row.spans))}
        className={`${COLUMN} web:cursor-auto`}
      >
        <BlockView
          source={source}
          block={row}
          marks={marks.filter(mark => overlaps(mark, row))}
        />
        {gauge && (
          <View
            ref={gauge.ref}
            aria-hidden
            className="absolute inset-x-6 top-0 opacity-0"
          >
            <BlockView
              source={source}
              block={upTo(row, gauge.offset)}
              marks={marks.filter(mark => overlaps(mark, row))}
            />
          </View>
        )}
      </Pressable>
    );
  },
);
