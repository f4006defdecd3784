import { Fragment, useState, type ReactNode } from 'react';
import { withCommas } from '../../constants/messages/numbers';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { FadeIn } from '../common/FadeIn';
import { WrapRow } from '../common/WrapRow';

/** Hundreds of rows at once would freeze the screen. */
const ROWS_AT_A_TIME = 12;

interface Props<Item> {
  title: string;
  items: Item[];
  /** A control at the end of the title's line. */
  beside?: ReactNode;
  children(item: Item, index: number): ReactNode;
}

/** A link under a result that unfolds to a card of rows. */
export function FoldingList<Item>({
  title,
  items,
  beside,
  children,
}: Props<Item>) {
  const [rows, setRows] = useState(0);
  return (
    <>
      <WrapRow className="justify-between">
        <Button
          label={title}
          variant="link"
          expanded={rows > 0}
          onPress={() => setRows(rows > 0 ? 0 : ROWS_AT_A_TIME)}
        />
        {beside}
      </WrapRow>
      {rows > 0 && (
        <FadeIn>
          <Card className="px-4">
            {items.slice(0, rows).map((item, index) => (
              <Fragment key={index}>
                {children(item, index)}
                {index < items.length - 1 && <Divider />}
              </Fragment>
            ))}
            {rows < items.length && (
              <Button
                label={`Show more (${withCommas(items.length - rows)} left)`}
                variant="link"
                onPress={() => setRows(rows + ROWS_AT_A_TIME)}
              />
            )}
          </Card>
        </FadeIn>
      )}
    </>
  );
}
