import { spacing } from '@genba/mobile/theme';
import { Button, Chip, SectionLabel, TextButton } from '@genba/mobile/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FakeBilling } from '../FakeBilling';
import { STORE_BEHAVIORS } from '../FakeStoreClient';

export function BillingControls({ billing: { store } }: { billing: FakeBilling }) {
  const [selectedBehavior, setSelectedBehavior] = useState(store.behavior);
  return (
    <>
      <SectionLabel>Store</SectionLabel>
      <View role="radiogroup" aria-label="Store behaviour" style={styles.behaviors}>
        {STORE_BEHAVIORS.map((behavior) => (
          <Chip
            key={behavior}
            role="radio"
            label={behavior}
            isSelected={behavior === selectedBehavior}
            onPress={() => {
              store.setBehavior(behavior);
              setSelectedBehavior(behavior);
            }}
          />
        ))}
      </View>
      <Button
        variant="secondary"
        isCompact
        label="Approve the pending purchase"
        onPress={() => store.approvePendingPurchase()}
      />
      <Button
        variant="secondary"
        isCompact
        label="Add a purchase to restore"
        onPress={() => store.addRestorablePurchase()}
      />
      <TextButton label="Clear the store’s purchases" onPress={() => store.clearPurchases()} />
    </>
  );
}

const styles = StyleSheet.create({ behaviors: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
