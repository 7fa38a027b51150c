import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';

const GAP = 12;
const ROOM_FOR_FLOATING_BUTTON = 84;

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem' | 'onRefresh'> {
  ref?: Ref<FlatList<Item>>;
  renderCard: (item: Item) => ReactElement;
  /** The cards' fixed height, if they have one. Very long lists need it, and then take no header. */
  cardHeight?: number;
  onRefresh?: () => Promise<unknown>;
}

export function CardList<Item>({ renderCard, cardHeight, onRefresh, ...rest }: CardListProps<Item>): ReactElement {
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return (
    <FlatList
      renderItem={({ item }) => <View style={{ paddingBottom: GAP }}>{renderCard(item)}</View>}
      getItemLayout={
        cardHeight ? (_, index) => ({ length: cardHeight + GAP, offset: (cardHeight + GAP) * index, index }) : undefined
      }
      refreshing={refreshing}
      onRefresh={onRefresh && refresh}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: ROOM_FOR_FLOATING_BUTTON }}
      {...rest}
    />
  );
}
