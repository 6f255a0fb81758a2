import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet, type ImageURISource } from 'react-native';
import { radii, usePalette } from '@/theme';
import { Text } from './Text';

interface AvatarProps {
  /** Its first letter shows until the picture has loaded, or where there is none. */
  name: string;
  source?: ImageURISource | null;
  size?: number;
}

export function Avatar({ name, source, size = 44 }: AvatarProps) {
  const [initial = ''] = name.trim();
  return (
    <LinearGradient
      aria-hidden
      colors={usePalette().tile}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.disc, { width: size, height: size }]}
    >
      <Text
        variant="title"
        color="link"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initial.toUpperCase()}
      </Text>
      {source && <Image source={source} style={StyleSheet.absoluteFill} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
