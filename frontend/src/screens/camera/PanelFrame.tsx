import { StyleSheet, View } from 'react-native';
import { fixedColors, radii, spacing } from '@/theme';

const LINE = 4;

const CORNERS = StyleSheet.create({
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: LINE,
    borderLeftWidth: LINE,
    borderTopLeftRadius: radii.row,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: LINE,
    borderRightWidth: LINE,
    borderTopRightRadius: radii.row,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: LINE,
    borderLeftWidth: LINE,
    borderBottomLeftRadius: radii.row,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: LINE,
    borderRightWidth: LINE,
    borderBottomRightRadius: radii.row,
  },
});

/** A guide for aiming. The whole photo is read, so a list that strays outside it loses nothing. */
export function PanelFrame() {
  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        {Object.entries(CORNERS).map(([name, corner]) => (
          <View key={name} style={[styles.corner, corner]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
  frame: {
    flex: 1,
    maxHeight: 460,
    borderRadius: radii.row,
    boxShadow: `0 0 0 1px ${fixedColors.scrim}`,
  },
  corner: { position: 'absolute', width: 44, height: 44, borderColor: fixedColors.onPhoto },
});
