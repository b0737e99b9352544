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
import { type ListWindow, windowOver } from './long-list-window.ts';

const GROUP_ROWS = 2;
const SCREENS_AROUND = 2;
const AT_FIRST: ListWindow = { first: 0, end: 1, above: 0, below: 0 };

const SCROLLER: CSSProperties = {
  position: 'relative',
  flex: 1,
  minHeight: 0,
  overflowX: 'hidden',
  overflowY: 'auto',
  willChange: 'scroll-position',
};

interface GroupProps<Row> extends Pick<LongListProps<Row>, 'rows' | 'keyOf' | 'renderRow'> {
  group: number;
  onHeight(group: number, height: number): void;
}

function RowGroup<Row>({ rows, group, keyOf, renderRow, onHeight }: GroupProps<Row>): ReactNode {
  const box = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      // A covered screen has no size.
      if (entry?.contentRect.height) onHeight(group, entry.contentRect.height);
    });
    if (box.current) observer.observe(box.current);
    return () => observer.disconnect();
  }, [group, onHeight]);
  const start = group * GROUP_ROWS;
  return (
    <div ref={box} style={{ contain: 'content' }}>
      {rows.slice(start, start + GROUP_ROWS).map((row, index) => (
        <Fragment key={keyOf(row)}>{renderRow(row, rows[start + index - 1])}</Fragment>
      ))}
    </div>
  );
}

const Group = memo(RowGroup) as typeof RowGroup;

/**
 * FlashList measures and redraws rows within the frames of a scroll, which a browser on a slow phone cannot keep up
 * with. Here rows are drawn a few at a time, well ahead of the reader and between frames.
 */
export function LongList<Row>({
  rows,
  header,
  empty,
  footer,
  onEndReached,
  ...drawing
}: LongListProps<Row>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const heights = useRef<number[]>([]).current;
  const asked = useRef(AT_FIRST);
  const [view, setView] = useState(AT_FIRST);
  const groups = Math.ceil(rows.length / GROUP_ROWS);

  const follow = useEffectEvent(() => {
    const { scrollTop = 0, clientHeight = 0 } = scroller.current ?? {};
    if (clientHeight === 0 || heights.length === 0 || groups === 0) return;
    const top = scrollTop - (body.current?.offsetTop ?? 0) - SCREENS_AROUND * clientHeight;
    const next = windowOver(heights, groups, top, top + (2 * SCREENS_AROUND + 1) * clientHeight);
    if (JSON.stringify(next) !== JSON.stringify(asked.current)) startTransition(() => setView(next));
    asked.current = next;
    if (next.end === groups) onEndReached?.();
  });
  const [onHeight] = useState(() => (group: number, height: number) => {
    heights[group] = height;
    follow();
  });
  // After every draw, since more rows can become available while these stay the same.
  useEffect(() => follow());
  useEffect(() => {
    const box = scroller.current as HTMLDivElement;
    const onChange = (): void => follow();
    const observer = new ResizeObserver(onChange);
    observer.observe(box);
    box.addEventListener('scroll', onChange);
    return () => {
      observer.disconnect();
      box.removeEventListener('scroll', onChange);
    };
  }, []);

  const end = Math.min(view.end, groups);
  const first = Math.min(view.first, Math.max(end - 1, 0));
  return (
    <div ref={scroller} style={SCROLLER}>
      {header}
      {groups === 0 && empty}
      {groups > 0 && (
        <div ref={body}>
          <div style={{ height: view.above }} />
          {Array.from({ length: end - first }, (_, index) => first + index).map((group) => (
            <Group key={group} group={group} rows={rows} onHeight={onHeight} {...drawing} />
          ))}
          <div style={{ height: view.below }} />
        </div>
      )}
      {end === groups && footer}
    </div>
  );
}
