import {
  type CSSProperties,
  Fragment,
  memo,
  type ReactNode,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { LongListProps } from './long-list.types.ts';

const GROUP_ROWS = 3;
const USUAL_ROW_HEIGHT = 140;
const SCREENS_AHEAD = 2;

const SCROLLER: CSSProperties = {
  flex: 1,
  minHeight: 0,
  overflowX: 'hidden',
  overflowY: 'auto',
  willChange: 'scroll-position',
};
const SKIPPED_OFF_SCREEN: CSSProperties = {
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${GROUP_ROWS * USUAL_ROW_HEIGHT}px`,
};

type GroupProps<Row> = Pick<LongListProps<Row>, 'rows' | 'keyOf' | 'renderRow'> & { start: number };

function RowGroup<Row>({ rows, start, keyOf, renderRow }: GroupProps<Row>): ReactNode {
  return (
    <div style={SKIPPED_OFF_SCREEN}>
      {rows.slice(start, start + GROUP_ROWS).map((row, index) => (
        <Fragment key={keyOf(row)}>{renderRow(row, rows[start + index - 1])}</Fragment>
      ))}
    </div>
  );
}

function drawsTheSame<Row>(before: GroupProps<Row>, after: GroupProps<Row>): boolean {
  for (let index = after.start - 1; index < after.start + GROUP_ROWS; index++) {
    if (before.rows[index] !== after.rows[index]) return false;
  }
  return before.renderRow === after.renderRow;
}

const Group = memo(RowGroup, drawsTheSame) as typeof RowGroup;

/**
 * FlashList measures and redraws rows on every frame of a scroll, which a browser on a slow phone cannot keep up with.
 * Here a row is drawn once, ahead of the reader and between frames, and the browser skips those that are off screen.
 */
export function LongList<Row>({
  rows,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
  onEndReached,
}: LongListProps<Row>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  const [allowed, setAllowed] = useState(GROUP_ROWS);
  const drawn = Math.min(allowed, rows.length);
  const undrawn = rows.length - drawn;

  const reachEnd = useEffectEvent(() => onEndReached?.());
  // Observing anew reports at once, so the list grows until its end is far enough away.
  useEffect(() => {
    if (!end.current || drawn === 0) return;
    const observer = new IntersectionObserver(
      (entries) => {
        if (!entries.at(-1)?.isIntersecting) return;
        if (undrawn > 0) startTransition(() => setAllowed(drawn + 2 * GROUP_ROWS));
        else reachEnd();
      },
      { root: scroller.current, rootMargin: `${SCREENS_AHEAD * 100}% 0px` },
    );
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [drawn, undrawn]);

  const starts = Array.from({ length: Math.ceil(drawn / GROUP_ROWS) }, (_, group) => group * GROUP_ROWS);
  return (
    <div ref={scroller} style={SCROLLER}>
      {header}
      {rows.length === 0 && empty}
      {starts.map((start) => (
        <Group key={start} rows={rows} start={start} keyOf={keyOf} renderRow={renderRow} />
      ))}
      <div ref={end}>{undrawn === 0 && footer}</div>
    </div>
  );
}
