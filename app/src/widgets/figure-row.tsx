import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, space } from '../ui';

/** An unpadded `ValueRow` for any elements. `children` stay at the right when they wrap under `label`. */
export function FigureRow({ label, children }: { label: ReactNode; children: ReactNode }) {
  return (
    <Row accessible wrap justify="flex-end" style={styles.row}>
      <View style={styles.label}>{label}</View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.sm }, label: { flexGrow: 1, flexShrink: 1 } });
