import { MAX_PHOTO_SIDE } from '@porescore/core/contract/media';
import { MAX_REVIEW_PHOTOS } from '@porescore/core/contract/reviews';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { DraftPhoto } from '@/api/community/photos';
import { Column, FieldError, Icon, Row, Text, Touchable } from '@/components/base';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { fixedColors, radii, spacing, themedStyles, usePalette } from '@/theme';

interface PhotosInputProps {
  photos: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
}

export function PhotosInput({ photos, onChange }: PhotosInputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { pick, isPicking, error } = usePhotoPicker((uris) =>
    onChange([...photos, ...uris.map((uri) => ({ uri }))]),
  );
  const room = MAX_REVIEW_PHOTOS - photos.length;
  return (
    <Column gap="sm">
      <Text variant="label">Photos (up to {MAX_REVIEW_PHOTOS})</Text>
      <Row gap="sm">
        {photos.map((photo, index) => (
          <View key={photo.uri} style={styles.tile}>
            <Image aria-hidden source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              style={styles.remove}
              onPress={() => onChange(photos.filter((each) => each !== photo))}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} color="onPhoto" />
              </View>
            </Touchable>
          </View>
        ))}
        {room > 0 && (
          <Touchable
            aria-label="Add photos"
            disabled={isPicking}
            style={[styles.tile, styles.add]}
            onPress={() => pick({ limit: room, longestSide: MAX_PHOTO_SIDE })}
          >
            {isPicking ? (
              <ActivityIndicator aria-hidden color={palette.link} />
            ) : (
              <Icon name="images-outline" size={26} color="link" />
            )}
            <Text variant="label" color="link">
              Add
            </Text>
          </Touchable>
        )}
      </Row>
      {error && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flex: 1,
    maxWidth: 98,
    aspectRatio: 1,
    borderRadius: radii.input,
    backgroundColor: palette.selected,
    overflow: 'hidden',
  },
  add: { alignItems: 'center', gap: spacing.xs },
  remove: { alignSelf: 'flex-end', alignItems: 'flex-end', justifyContent: 'flex-start' },
  cross: {
    margin: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
  },
}));
