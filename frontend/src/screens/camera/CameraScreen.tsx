import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Notice, Row, Text, Touchable } from '@/components/base';
import { LiveCamera, useCameraAccess, type Shutter } from '@/device/camera';
import { warmRecogniser } from '@/device/recognition';
import type { ScreenProps } from '@/navigation/types';
import { fixedColors, radii, SchemeContext, sizes, spacing } from '@/theme';
import { PanelFrame } from './PanelFrame';
import { addChosenPhoto, session } from './session';

const ADVICE = {
  new: 'Fill the frame with the ingredient list. If it curves out of sight, you can add photos.',
  more: 'Show the next part, with a few words of the last one still in view.',
};

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const purpose = route.params?.purpose === 'more' ? 'more' : 'new';
  const insets = useSafeAreaInsets();
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<{ hasTorch: boolean } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTaking, setIsTaking] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => warmRecogniser(), []);
  useEffect(() => {
    if (access === 'refused') navigation.popTo('Tabs', { screen: 'Scan' });
  }, [access, navigation]);

  const leave = () => navigation.isFocused() && navigation.popTo('Tabs', { screen: 'Scan' });

  async function takePhoto() {
    setIsTaking(true);
    const uri = await shutter.current?.takePhoto().catch(() => null);
    setIsTaking(false);
    if (!uri) return setHasFailed(true);
    void session.addPhoto(uri, purpose);
    leave();
  }

  return (
    <SchemeContext value="dark">
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {isFocused && access !== 'checking' && access !== 'refused' && (
          <LiveCamera
            ref={shutter}
            isTorchOn={isTorchOn}
            onReady={setCamera}
            onFailure={() => setHasFailed(true)}
          />
        )}
        <Row gap="xs" style={[styles.bar, styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton icon="close" label="Close the camera" color="onPhoto" onPress={leave} />
          <Text variant="heading" level={1} color="onPhoto" style={styles.title}>
            {purpose === 'more' ? 'Add a photo' : 'Ingredient list'}
          </Text>
        </Row>
        <PanelFrame />
        <Column
          gap="lg"
          style={[styles.bar, styles.footer, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          {hasFailed ? (
            <Notice
              tone="high"
              message="The camera is not responding. Close any other app that is using it, choose a photo, or go back and type the list."
            />
          ) : (
            <Text centered color="onPhoto">
              {ADVICE[purpose]}
            </Text>
          )}
          <Row style={styles.controls}>
            <IconButton
              icon="images-outline"
              label="Choose a photo"
              color="onPhoto"
              onPress={async () => (await addChosenPhoto(purpose)) && leave()}
            />
            <Touchable
              aria-label="Take photo"
              disabled={!camera || isTaking}
              style={styles.shutter}
              onPress={takePhoto}
            >
              <View style={styles.shutterFace} />
            </Touchable>
            {camera?.hasTorch ? (
              <IconButton
                icon={isTorchOn ? 'flash' : 'flash-off'}
                label="Torch"
                role="switch"
                aria-checked={isTorchOn}
                color="onPhoto"
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            ) : (
              <View style={styles.spacer} />
            )}
          </Row>
        </Column>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.behindPhoto },
  bar: { backgroundColor: fixedColors.scrim },
  header: { padding: spacing.sm },
  title: { flex: 1 },
  footer: { padding: spacing.gutter },
  controls: { justifyContent: 'space-around' },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: fixedColors.onPhoto,
  },
  shutterFace: { flex: 1, borderRadius: radii.round, backgroundColor: fixedColors.onPhoto },
  spacer: { width: sizes.target },
});
