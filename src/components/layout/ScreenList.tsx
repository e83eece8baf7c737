import type { Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** The virtualised body of a screen, with its margins and a gap between its rows. */
export function ScreenList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  const contentStyle = useScrollContentStyle();
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ItemSeparatorComponent={ItemSeparator}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: 10 } });
