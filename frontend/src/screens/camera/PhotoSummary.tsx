import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { MAX_LABEL_PHOTOS } from '@porescore/core/joining';
import { ActionButton, Panel, Column, Notice, Row, Text } from '@/components/base';
import { radii } from '@/theme';
import { PackTextSheet } from './PackTextSheet';
import type { PhotoPurpose } from './photoSession';
import { session, usePhotoSession } from './session';
import { MISSING } from './wording';

export function PhotoSummary({ onTakePhoto }: { onTakePhoto: (purpose: PhotoPurpose) => void }) {
  const { photos, missing, replaced } = usePhotoSession();
  const [showsText, setShowsText] = useState(false);
  // Lines that run out of sight explain a missing start and end as well.
  const warnings = (missing.includes('sides') ? (['sides'] as const) : missing).map(
    (part) => MISSING[part],
  );
  return (
    <Panel>
      <Row>
        <Row gap="xs" aria-hidden>
          {photos.map(({ uri }) => (
            <Image key={uri} source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />
          ))}
        </Row>
        <Column gap="none" grow role="status">
          <Text variant="strong">
            {photos.length === 1 ? 'Read from 1 photo' : `Joined from ${photos.length} photos`}
          </Text>
          <Text variant="caption" color="secondary">
            Check the list against the pack.
          </Text>
        </Column>
      </Row>
      {warnings.length > 0 && (
        <Notice
          tone="caution"
          icon="warning-outline"
          title="This list looks cut off"
          message={`${warnings.join(' ')} A part of a list can score better than the whole.`}
        />
      )}
      <Row wrap gap="sm">
        {photos.length < MAX_LABEL_PHOTOS && (
          <ActionButton
            compact
            variant="soft"
            icon="add"
            label="Add a photo"
            style={styles.action}
            onPress={() => onTakePhoto('more')}
          />
        )}
        <ActionButton
          compact
          variant="outline"
          label="New photo"
          style={styles.action}
          onPress={() => onTakePhoto('new')}
        />
      </Row>
      <Row wrap gap="none" style={styles.links}>
        <ActionButton
          compact
          variant="plain"
          label="See all the text"
          onPress={() => setShowsText(true)}
        />
        {replaced !== null && (
          <ActionButton
            compact
            variant="plain"
            icon="arrow-undo-outline"
            label="Put my text back"
            onPress={session.putBack}
          />
        )}
      </Row>
      {showsText && <PackTextSheet onClose={() => setShowsText(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 36, height: 48, borderRadius: radii.input / 2 },
  action: { flexGrow: 1 },
  links: { justifyContent: 'center', marginVertical: -8 },
});
