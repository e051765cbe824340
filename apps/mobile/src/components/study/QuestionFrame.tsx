import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { ENTRY_DURATION_MS } from '../../hooks/useIsEntering';
import { Entrance, ScreenScrollView } from '../ui';

/** The scrolling area of one question, which slides in. */
export function QuestionFrame(props: ComponentProps<typeof ScreenScrollView>) {
  return (
    <Entrance effect="advance" durationMs={ENTRY_DURATION_MS} style={styles.frame}>
      <ScreenScrollView tabIndex={0} {...props} />
    </Entrance>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
