import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  /** The camera or the gallery has yet to hand its photos over. */
  busy: boolean;
  canPick: boolean;
  canShoot: boolean;
  /** Null until there is a page to go on with. */
  finishLabel: string | null;
  onPick: () => void;
  onShoot: () => void;
  onFinish: () => void;
  /** Given while a page lies over the viewfinder. The shutter then leads back to it. */
  onShowCamera?: () => void;
}

export function CaptureControls({
  busy,
  canPick,
  canShoot,
  finishLabel,
  onPick,
  onShoot,
  onFinish,
  onShowCamera,
}: Props) {
  const colours = useColours();
  return (
    <Row gap={SPACE.m} style={styles.controls}>
      <Touchable disabled={busy || !canPick} onPress={onPick} style={[styles.side, styles.gallery]}>
        <Icon name="images-outline" size={26} />
        <Text kind="meta" centred tight>
          {t('Pick from gallery')}
        </Text>
      </Touchable>
      <Touchable
        aria-label={onShowCamera ? t('Show the camera') : t('Take photo')}
        aria-busy={busy}
        disabled={busy || !(onShowCamera ?? canShoot)}
        onPress={onShowCamera ?? onShoot}
        style={[styles.ring, { borderColor: colours.text }]}
      >
        <View style={[styles.shutter, { backgroundColor: colours.accent }]}>
          {busy && <ActivityIndicator color={colours.onAccent} />}
          {!busy && onShowCamera && <Icon name="camera" size={28} tone="onAccent" />}
        </View>
      </Touchable>
      <View style={styles.side}>
        {finishLabel !== null && <Button label={finishLabel} disabled={busy} onPress={onFinish} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.s },
  // A minimum width counts towards a side's share, so both need the same to keep the shutter centred.
  side: { flex: 1, minWidth: TOUCH_TARGET },
  gallery: { alignItems: 'center', gap: SPACE.xs },
  ring: { padding: SPACE.xs, borderWidth: 3, borderRadius: RADIUS.round },
  shutter: {
    width: 62,
    height: 62,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
