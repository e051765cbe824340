import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPainted } from '../../hooks/useHasPainted';

/** FlashList measures its first screenful in synchronous passes, and by default adds two rows in each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };
const UNMAINTAINED_POSITION = { disabled: true };

/** A recycling list that mounts after its screen's first frame, so that the screen opens without waiting for it. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  if (!useHasPainted()) return <View style={styles.placeholder} />;
  return (
    <FlashList
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={UNMAINTAINED_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { flex: 1 } });
