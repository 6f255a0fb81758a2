import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionButton, Panel, Column, IconTile, Notice, Row, Text } from '@/components/base';
import { PermissionNotice } from '@/components/state';
import { askForCamera, useCameraAccess } from '@/device/camera';
import { useScanDraft } from '@/store/scanDraft';
import { FailureNotice } from './FailureNotice';
import type { PhotoPurpose } from './photoSession';
import { PhotoSummary } from './PhotoSummary';
import { ReadingProgress } from './ReadingProgress';
import { addChosenPhoto, usePhotoSession } from './session';

/** The camera's place at the top of Scan. */
export function LabelCapture() {
  const navigation = useNavigation();
  const access = useCameraAccess();
  const { photos, progress, failure } = usePhotoSession();
  const hasText = useScanDraft(({ text }) => text !== '');
  const hasCamera = access !== 'no camera';

  async function takePhoto(purpose: PhotoPurpose) {
    if (!hasCamera) return void addChosenPhoto(purpose);
    if (access === 'granted' || (await askForCamera()) === 'granted') {
      navigation.navigate('Camera', { purpose });
    }
  }

  if (access === 'checking') return null;
  if (progress) return <ReadingProgress progress={progress} />;
  if (access === 'refused') {
    return (
      <PermissionNotice
        icon="camera-outline"
        title="Camera access is off"
        message="Type or paste the ingredients below, or allow the camera to read labels for you."
      />
    );
  }

  return (
    <>
      {failure && <FailureNotice failure={failure} onRetake={() => takePhoto(failure.purpose)} />}
      {photos.length > 0 && hasText ? (
        <PhotoSummary onTakePhoto={takePhoto} />
      ) : (
        <Panel>
          <Row>
            <IconTile icon="scan-outline" />
            <Column gap="none" grow>
              <Text variant="strong" level={2}>
                Photograph the ingredients
              </Text>
              <Text variant="caption" color="secondary">
                The photo is read on this device and never sent.
              </Text>
            </Column>
          </Row>
          {!hasCamera && (
            <Notice message="No camera was found. Choose a photo, or type the list." />
          )}
          <Row wrap gap="sm">
            {hasCamera && (
              <ActionButton
                compact
                variant="soft"
                icon="camera"
                label="Open camera"
                style={styles.action}
                onPress={() => takePhoto('new')}
              />
            )}
            <ActionButton
              compact
              variant="outline"
              label="Choose a photo"
              style={styles.action}
              onPress={() => addChosenPhoto('new')}
            />
          </Row>
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
