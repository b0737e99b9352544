import type { ReactElement, ReactNode } from 'react';

export interface LongListProps<Row> {
  rows: readonly Row[];
  keyOf(row: Row): string;
  /** A new function redraws every row. */
  renderRow(row: Row, previous: Row | undefined): ReactNode;
  header?: ReactElement;
  empty: ReactElement;
  footer?: ReactElement;
  onEndReached?(): void;
  /** Pulling down, which a browser keeps for itself. */
  onRefresh?(): Promise<unknown>;
}
