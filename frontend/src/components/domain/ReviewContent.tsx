import type { Review } from '@porescore/core/contract/reviews';
import { useState } from 'react';
import { Image } from 'react-native';
import { mediaUri } from '@/api/community/photos';
import { Column, Pill, Row, Sheet, Text, Touchable } from '@/components/base';
import { radii, themedStyles, type GlyphName } from '@/theme';
import { Stars } from './Stars';

const WORKED_LOOKS: Record<Review['worked'], { label: string; icon: GlyphName }> = {
  yes: { label: 'Worked for me', icon: 'thumbs-up-outline' },
  no: { label: 'Did not work for me', icon: 'thumbs-down-outline' },
  unsure: { label: 'Not sure it worked', icon: 'help-circle-outline' },
};

interface ReviewContentProps {
  review: Pick<Review, 'rating' | 'worked' | 'text' | 'photos'>;
}

export function ReviewContent({ review: { rating, worked, text, photos } }: ReviewContentProps) {
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState<{ title: string; uri: string }>();
  return (
    <Column gap="sm">
      <Row wrap gap="sm">
        <Stars rating={rating} />
        <Pill {...WORKED_LOOKS[worked]} />
      </Row>
      {text !== '' && <Text>{text}</Text>}
      {photos.length > 0 && (
        <Row gap="sm">
          {photos.map(({ key, url }, index) => {
            const photo = { title: `Photo ${index + 1} of ${photos.length}`, uri: mediaUri(url) };
            return (
              <Touchable
                key={key}
                aria-label={photo.title}
                style={styles.thumbnail}
                onPress={() => setEnlarged(photo)}
              >
                <Image aria-hidden source={{ uri: photo.uri }} style={styles.photo} />
              </Touchable>
            );
          })}
        </Row>
      )}
      {enlarged && (
        <Sheet title={enlarged.title} onClose={() => setEnlarged(undefined)}>
          <Image
            aria-hidden
            source={{ uri: enlarged.uri }}
            resizeMode="contain"
            style={[styles.photo, styles.enlarged]}
          />
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  thumbnail: { flex: 1, maxWidth: 104 },
  photo: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.input,
    backgroundColor: palette.page,
  },
  enlarged: { aspectRatio: 3 / 4 },
}));
