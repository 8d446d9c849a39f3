import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { TrailMap } from './TrailMap';

export function JourneyMap({ pathPolylines }: { pathPolylines: string[] }): ReactNode {
  return (
    <View style={styles.frame}>
      <TrailMap
        pathPolylines={pathPolylines}
        colors={{ background: useTheme().colors.surfaceTint }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260, borderRadius: RADIUS.card, overflow: 'hidden' },
});
