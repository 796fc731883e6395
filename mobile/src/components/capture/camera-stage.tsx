import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useApp, useIsLocked } from '@/hooks/use-app';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import type { Shutter } from '@/services/photos';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

// iOS crops each photo to the shape of the preview.
const ASPECT = 3 / 4;

interface Props {
  shutterRef: Ref<Shutter>;
  torch: boolean;
  onReadyChange: (ready: boolean) => void;
  /** Drawn over the preview. */
  children: ReactNode;
}

/** The camera's 3:4 preview, or why there is none. */
export function CameraStage({ shutterRef, torch, onReadyChange, children }: Props) {
  const { camera, openSystemSettings } = useApp().services;
  const colours = useColours();
  const permission = useCameraPermission();
  const inFront = useIsFocused();
  const [failed, setFailed] = useState(false);
  const locked = useIsLocked();
  const [previewWidth, setPreviewWidth] = useState(0);
  const openSettings = useAction(openSystemSettings);

  const live = permission === 'granted' && inFront && !locked && !failed;
  useEffect(() => {
    if (!live) onReadyChange(false);
  }, [live, onReadyChange]);

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setPreviewWidth(Math.min(layout.width, layout.height * ASPECT))
      }
    >
      {live && (
        <View style={[styles.preview, { width: previewWidth, backgroundColor: colours.card }]}>
          <camera.Viewfinder
            ref={shutterRef}
            torch={torch}
            onReady={() => onReadyChange(true)}
            onError={() => setFailed(true)}
          />
        </View>
      )}
      {permission === 'denied' && (
        <ScrollView>
          <EmptyState
            icon="camera-outline"
            message={t(
              "Paperpeti is not allowed to use the camera. Allow it in your phone's settings, or pick photos from the gallery.",
            )}
          >
            <Button label={t('Open settings')} onPress={openSettings.run} />
          </EmptyState>
        </ScrollView>
      )}
      {permission === 'granted' && failed && (
        <ScrollView>
          <EmptyState
            icon="camera-outline"
            message={t(
              'The camera did not start. Close any other app that is using it, or pick photos from the gallery.',
            )}
          >
            <Button label={t('Try again')} onPress={() => setFailed(false)} />
          </EmptyState>
        </ScrollView>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  preview: {
    aspectRatio: ASPECT,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
