import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../../hooks/use-palette';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

const idOf = ({ id }: { id: string }) => id;

export function ReportList<Item extends { id: string }>({ onRefresh, ...list }: Props<Item>) {
  const palette = usePalette();
  const [isPulled, setIsPulled] = useState(false);

  function refresh() {
    setIsPulled(true);
    void onRefresh().finally(() => setIsPulled(false));
  }

  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      // A report that arrives at the top must come into view, not sit above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refresh}
          tintColor={palette.accent}
          colors={[palette.accent]}
          progressBackgroundColor={palette.card}
        />
      }
      {...list}
    />
  );
}
