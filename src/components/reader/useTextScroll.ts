import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  Platform,
  type NativeScrollEvent,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import type { ReaderRow } from '../../evidence/display/readerRows';
import type { Place } from '../../hooks/useReadingPosition';
import type { SourceText } from '../../types/document';
import { createRowBoxes } from './rowBoxes';
import { useTextWindow } from './useTextWindow';

export const END_SPACE = 32;
/** How far down the screen the user is taken to be reading. Jumps land there. */
const READING_LINE = 1 / 3;
/** From the bottom of a paragraph to the middle of its last line. */
const LAST_LINE_RISE = 21;
/** Scroll positions and boxes are rounded to whole points. */
const ROUNDING = 2;

const isNear = (a: number, b: number) => Math.abs(a - b) <= ROUNDING;

function rowFor(rows: ReaderRow[], { offset, atTop }: Place) {
  const upTo = rows.filter(row => row.start <= offset);
  const last = upTo.at(-1) ?? rows.at(0);
  // A page's marker starts where its first block does.
  return atTop ? rows.find(row => row.start === last?.start) : last;
}

/**
 * Lands on a place before the first frame is drawn, holds it until the user
 * scrolls, and then reports each offset reached and its distance from there.
 */
export function useTextScroll(
  source: SourceText,
  landing: Place,
  onMove: (offset: number, distance: number) => void,
) {
  const [boxes] = useState(createRowBoxes);
  const { rows, hasStart, hasEnd, slideTo } = useTextWindow(
    source,
    landing.offset,
    boxes,
  );
  const [landingRow] = useState(() => rowFor(rows, landing));
  const [landedAt, setLandedAt] = useState<{ x: 0; y: number }>();
  const frame = useRef<ViewInstance>(null);
  const scroller = useRef<ScrollViewInstance>(null);
  const gauge = useRef<ViewInstance>(null);
  const wordDepth = useRef(0);
  // The scroll position is kept from a row's top, so it stays true as rows come and go above.
  const anchor = useRef<{ row?: ReaderRow; depth: number; y: number }>({
    depth: 0,
    y: 0,
  });
  const distance = useRef<number | null>(null);

  const viewHeight = () => frame.current?.offsetHeight ?? 0;
  const contentHeight = () => boxes.bottomOf(rows.at(-1)) + END_SPACE;
  const scrollTop = () =>
    boxes.topOf(anchor.current.row) + anchor.current.depth;

  function anchorAt(y: number) {
    const row = boxes.rowAt(rows, y + viewHeight() * READING_LINE);
    anchor.current = { row, depth: y - boxes.topOf(row), y };
    return row;
  }

  function scrollTo(y: number) {
    anchorAt(y);
    scroller.current?.scrollTo({ y, animated: false });
  }

  function landingTop() {
    const depth = landing.atTop
      ? 0
      : wordDepth.current - viewHeight() * READING_LINE;
    const furthest = contentHeight() - viewHeight();
    return Math.max(0, Math.min(boxes.topOf(landingRow) + depth, furthest));
  }

  function settle() {
    // A covered screen may have no layout.
    if (viewHeight() === 0) {
      return;
    }
    if (!anchor.current.row) {
      anchorAt(0);
    } else if (
      distance.current === null &&
      landingRow &&
      !isNear(scrollTop(), landingTop())
    ) {
      scrollTo(landingTop());
    }
    slideTo(scrollTop(), scrollTop() + viewHeight());
  }

  function onScroll({ contentOffset: { y }, contentSize }: NativeScrollEvent) {
    const isFromEarlierRows = !isNear(contentSize.height, contentHeight());
    const isOwn =
      isNear(y, scrollTop()) ||
      (distance.current === null && isNear(y, landingTop()));
    if (isFromEarlierRows || isOwn) {
      return;
    }
    distance.current = (distance.current ?? 0) + y - scrollTop();
    const row = anchorAt(y);
    // The first and last lines can never be scrolled to the reading line.
    if (hasEnd && y + viewHeight() >= contentHeight() - ROUNDING) {
      onMove(source.text.length - 1, distance.current);
    } else if (hasStart && y <= ROUNDING) {
      onMove(0, distance.current);
    } else if (row) {
      const line = y + viewHeight() * READING_LINE;
      onMove(boxes.offsetIn(row, line), distance.current);
    }
    settle();
  }

  const land = useEffectEvent(() => {
    wordDepth.current = (gauge.current?.offsetHeight ?? 0) - LAST_LINE_RISE;
    scrollTo(landingTop());
    setLandedAt({ x: 0, y: landingTop() });
  });
  useLayoutEffect(() => land(), []);

  // Phones hold their place when rows come and go above. A browser does not always.
  const holdPlace = useEffectEvent(() => {
    const y = scroller.current?.getNativeScrollRef()?.scrollTop ?? 0;
    if (Math.abs(y - anchor.current.y) < Math.abs(y - scrollTop())) {
      scrollTo(scrollTop());
    }
    anchor.current.y = scrollTop();
  });
  useLayoutEffect(() => {
    if (Platform.OS === 'web') {
      holdPlace();
    }
  }, [rows]);

  // A browser's last scroll event comes late, to the handler of an earlier render.
  const latestOnScroll = useRef(onScroll);
  useLayoutEffect(() => {
    latestOnScroll.current = onScroll;
  });

  const settleOnceDrawn = useEffectEvent(settle);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const request = requestAnimationFrame(() => {
      timer = setTimeout(() => settleOnceDrawn(), 0);
    });
    return () => {
      cancelAnimationFrame(request);
      clearTimeout(timer);
    };
  }, [rows]);

  return {
    rows,
    boxes,
    frame,
    scroller,
    landedAt,
    gaugeFor: (row: ReaderRow) =>
      !landedAt && row === landingRow
        ? { offset: landing.offset, ref: gauge }
        : undefined,
    onScroll: (event: NativeScrollEvent) => latestOnScroll.current(event),
    onResize: settle,
  };
}
