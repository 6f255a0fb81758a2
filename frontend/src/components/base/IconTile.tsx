import { LinearGradient } from 'expo-linear-gradient';
import { radii, usePalette, type GlyphName } from '@/theme';
import { Icon } from './Icon';

export function IconTile({ icon, size = 48 }: { icon: GlyphName; size?: number }) {
  return (
    <LinearGradient
      colors={usePalette().tile}
      start={[0, 0]}
      end={[1, 1]}
      style={{
        width: size,
        height: size,
        borderRadius: size > 56 ? radii.button : radii.input,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color="link" />
    </LinearGradient>
  );
}
