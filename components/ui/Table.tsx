import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, Pressable, useWindowDimensions, View, type FlatListProps, type ViewStyle } from 'react-native';

import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { Copy } from './Copy';
import { Icon } from './Icon';

const ROW_HEIGHT = 48;
const FIRST_ROWS = 20;

export interface Column<Item, Sort = never> {
  title: string;
  /** In points, or a share of the room that such columns leave. */
  width: number | { share: number };
  /** Text and numbers get one line. */
  cell: (item: Item) => ReactNode;
  /** Its cell is the button that opens the row, for keyboards and screen readers. */
  opens?: boolean;
  atRight?: boolean;
  sort?: Sort;
  /** Shown in place of the title, which then only names the column. */
  heading?: ReactNode;
}

export interface Sorting<Sort> {
  sort: Sort;
  order: 'ascending' | 'descending';
  onSort: (sort: Sort) => void;
}

type ListProps<Item> = Pick<FlatListProps<Item>, 'keyExtractor' | 'onEndReached' | 'testID'>;

interface TableProps<Item, Sort> extends ListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  label: string;
  columns: readonly Column<Item, Sort>[];
  data: readonly Item[];
  onOpen: (item: Item) => void;
  sorting?: Sorting<Sort>;
  /** Stands in the table's place while it has no rows. */
  empty: ReactElement;
}

function cellStyle({ width, atRight }: Pick<Column<unknown>, 'width' | 'atRight'>): ViewStyle {
  const size = typeof width === 'number' ? { width } : { flex: width.share, minWidth: 0 };
  return { ...size, flexDirection: 'row', alignItems: 'center', justifyContent: atRight ? 'flex-end' : 'flex-start' };
}

function Heading<Item, Sort>({
  column,
  sorting,
}: {
  column: Column<Item, Sort>;
  sorting?: Sorting<Sort>;
}): ReactElement {
  const { title, sort, heading } = column;
  const order = sort !== undefined && sorting?.sort === sort ? sorting.order : undefined;
  const text = (
    <Copy variant="tag" ink={order ? 'brand' : 'neutral'} className={`shrink ${column.atRight ? 'text-right' : ''}`}>
      {title}
    </Copy>
  );
  const plain =
    sort === undefined ? (
      text
    ) : (
      <Pressable
        role="button"
        onPress={() => sorting?.onSort(sort)}
        className="min-h-11 min-w-11 shrink flex-row items-center gap-0.5 active:opacity-60"
      >
        {text}
        {order && <Icon name={order === 'ascending' ? 'arrow-up' : 'arrow-down'} size={14} ink="brand" />}
      </Pressable>
    );
  return (
    <View role="columnheader" aria-label={title} aria-sort={order} style={cellStyle(column)}>
      {heading === undefined ? plain : heading}
    </View>
  );
}

function Cell<Item>(props: { column: Column<Item, unknown>; item: Item; onOpen?: () => void }): ReactElement {
  const { column, item, onOpen } = props;
  const value = column.cell(item);
  const content =
    typeof value === 'string' || typeof value === 'number' ? (
      <Copy variant={column.opens ? 'label' : 'note'} numberOfLines={1} className="shrink">
        {value}
      </Copy>
    ) : (
      value
    );
  return (
    <View role="cell" style={cellStyle(column)}>
      {column.opens ? (
        <Pressable role="button" onPress={onOpen} className="min-h-11 flex-1 flex-row items-center gap-2">
          {content}
        </Pressable>
      ) : (
        content
      )}
    </View>
  );
}

/** A long list in columns, for a desktop. It fills its parent, and its headings stay in view. */
export function Table<Item, Sort = never>(props: TableProps<Item, Sort>): ReactElement {
  const { label, columns, onOpen, sorting, empty, ...list } = props;
  const height = Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  if (list.data.length === 0) return empty;

  function renderRow({ item }: { item: Item }): ReactElement {
    const open = oncePerTap(() => onOpen(item));
    return (
      <Pressable
        role="row"
        accessible={false}
        tabIndex={-1}
        onPress={open}
        className="flex-row gap-3 border-b border-line px-4 hover:bg-page active:bg-fill"
        style={{ height }}
      >
        {columns.map((column) => (
          <Cell key={column.title} column={column} item={item} onOpen={open} />
        ))}
      </Pressable>
    );
  }

  return (
    <View
      role="table"
      aria-label={label}
      className="mx-4 mb-4 flex-1 overflow-hidden rounded-card border border-line bg-card"
    >
      <View role="row" className="min-h-11 flex-row gap-3 border-b border-line bg-fill px-4">
        {columns.map((column) => (
          <Heading key={column.title} column={column} sorting={sorting} />
        ))}
      </View>
      <FlatList
        renderItem={renderRow}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        initialNumToRender={FIRST_ROWS}
        windowSize={5}
        onEndReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
        {...list}
      />
    </View>
  );
}
