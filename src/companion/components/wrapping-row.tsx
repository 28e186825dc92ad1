import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** For a child that takes the spare width of its line. */
export const GROW_STYLE = { flexGrow: 1 };

/** Children share one line while they fit, and wrap otherwise. */
export function WrappingRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
