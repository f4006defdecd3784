import { ScrollView, useWindowDimensions, View } from 'react-native';
import { cellsOf, columnsOf } from '../../evidence/display/tables';
import type { SourceText, TextRange } from '../../types/document';
import type { Block } from '../../types/reading';
import { Icon } from '../common/Icon';
import { Label, type LabelProps } from '../common/Label';
import { useScrollProps } from '../common/useScrollProps';
import { SourceLabel } from './SourceLabel';

const HEADINGS = ['heading1', 'heading2', 'heading3', 'heading4'] as const;
const INDENT = 20;
/** Deeper nesting would leave no room for the words. */
const DEEPEST_LEVEL = 5;

const CELL_LETTER_WIDTH = 8;
const CELL_PADDING = 4;
const LONGEST_UNBROKEN_WORD = 14;

const TICK_BOXES = {
  '☐': { icon: 'square-outline', name: 'Not done' },
  '☑': { icon: 'checkbox', name: 'Done' },
} as const;

interface Props {
  source: SourceText;
  block: Block;
  marks: TextRange[];
}

const rowOf = ({ direction }: Block) =>
  direction === 'rtl' ? 'flex-row-reverse' : 'flex-row';

function indentOf({ level, direction }: Block) {
  const depth = Math.max(0, Math.min(level, DEEPEST_LEVEL) - 1);
  return {
    [direction === 'rtl' ? 'paddingRight' : 'paddingLeft']: depth * INDENT,
  };
}

function Words({ block, marks, ...label }: Omit<Props, 'source'> & LabelProps) {
  return (
    <SourceLabel
      reading={block}
      direction={block.direction}
      marks={marks}
      {...label}
    />
  );
}

function Marker({ block, variant }: Pick<Props, 'block'> & LabelProps) {
  const { marker, direction } = block;
  if (marker === '☐' || marker === '☑') {
    const { icon, name } = TICK_BOXES[marker];
    return (
      <View
        accessible
        role="img"
        aria-label={name}
        className="h-[1.875rem] min-w-[1.25rem] justify-center"
      >
        <Icon name={icon} tone="inkSecondary" size={18} />
      </View>
    );
  }
  return (
    <Label
      variant={variant}
      tone="inkSecondary"
      className="min-w-[1.25rem] !max-w-[35%] text-center"
    >
      {marker && direction === 'rtl' ? `\u200F${marker}` : marker}
    </Label>
  );
}

/** Code keeps its lines and scrolls sideways, but wraps to keep a highlight in view. */
function Code({ block, marks }: Omit<Props, 'source'>) {
  const scrollProps = useScrollProps();
  const words = { block, marks, variant: 'code' } as const;
  return (
    <View className="-mx-2 my-1.5 rounded-preview bg-well">
      {marks.length > 0 ? (
        <Words {...words} className="p-2" />
      ) : (
        <ScrollView {...scrollProps} horizontal scrollsToTop={false}>
          <Words {...words} className="!max-w-none p-2 web:whitespace-pre" />
        </ScrollView>
      )}
    </View>
  );
}

/** Columns that do not fit go on to another line, in the same way in every row. */
function TableRow({ source, block, marks }: Props) {
  const letter = CELL_LETTER_WIDTH * useWindowDimensions().fontScale;
  const cells = cellsOf(block);
  return (
    <View
      className={`flex-wrap gap-x-2 border-b border-line py-1.5 ${rowOf(block)}`}
    >
      {columnsOf(source, block).map(({ longestWord, longestCell }, index) => {
        const least = Math.min(longestWord, LONGEST_UNBROKEN_WORD) || 1;
        return (
          <SourceLabel
            key={index}
            variant="quote"
            reading={cells[index]}
            direction={block.direction}
            marks={marks}
            style={{
              width: least * letter + CELL_PADDING,
              flexGrow: Math.sqrt(Math.max(1, longestCell - least)),
            }}
          />
        );
      })}
    </View>
  );
}

export function BlockView({ source, ...words }: Props) {
  const { block } = words;
  switch (block.kind) {
    case 'heading':
      return (
        <Words
          {...words}
          role="heading"
          // The screen's title is the first level.
          aria-level={Math.min(block.level + 1, 6)}
          variant={HEADINGS[Math.min(block.level, HEADINGS.length) - 1]}
          className="pb-0.5 pt-4"
        />
      );
    case 'listItem':
    case 'footnote': {
      const variant = block.kind === 'footnote' ? 'quote' : 'reading';
      return (
        <View
          className={`gap-1.5 py-1 ${rowOf(block)}`}
          style={indentOf(block)}
        >
          <Marker block={block} variant={variant} />
          <Words {...words} variant={variant} className="min-w-0 flex-1" />
        </View>
      );
    }
    case 'quote':
      return (
        <View className={`gap-3 ${rowOf(block)}`} style={indentOf(block)}>
          <View className="w-0.5 bg-field-border" />
          <Words
            {...words}
            variant="reading"
            className="min-w-0 flex-1 py-1.5"
          />
        </View>
      );
    case 'code':
      return <Code {...words} />;
    case 'tableRow':
      return <TableRow source={source} {...words} />;
    case 'aside':
      return (
        <Words
          {...words}
          variant="aside"
          tone="inkSecondary"
          className="py-0.5"
        />
      );
    case 'paragraph':
      return (
        <Words
          {...words}
          variant="reading"
          className={block.continues ? '-mt-1.5 pb-1.5' : 'py-1.5'}
        />
      );
  }
}
