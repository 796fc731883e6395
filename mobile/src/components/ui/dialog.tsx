import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAttempt } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLargeText } from '@/hooks/use-large-text';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { Button } from './button';
import { Card } from './card';
import { ErrorText } from './field';
import { useOwnLayer } from './overlay-layer';
import { ShrinkingScroll } from './shrinking-scroll';
import { SideBySide } from './side-by-side';
import { Text } from './text';

export interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  dangerous?: boolean;
  /** The dialog closes when this succeeds, and shows the error when it does not. */
  onConfirm: () => Promise<unknown>;
  children?: ReactNode;
}

export function Dialog({ onConfirm, children, ...props }: DialogProps) {
  const { close } = useOwnLayer();
  const confirm = useAttempt(() => onConfirm().then(close));
  return (
    <DialogFrame {...props} busy={confirm.busy} onConfirm={confirm.run}>
      {children}
      <ErrorText>{confirm.error}</ErrorText>
    </DialogFrame>
  );
}

interface FrameProps extends Omit<DialogProps, 'onConfirm'> {
  busy: boolean;
  onConfirm: () => void;
}

export function DialogFrame({
  title,
  message,
  confirmLabel,
  cancelLabel = t('Cancel'),
  dangerous,
  busy,
  onConfirm,
  children,
}: FrameProps) {
  const { presence, close } = useOwnLayer();
  const { top, bottom } = useSafeAreaInsets();
  const colours = useColours();
  const largeText = useLargeText();
  useAnnouncement(title);

  const buttons = (
    <SideBySide>
      <Button stretch kind="secondary" label={cancelLabel} disabled={busy} onPress={close} />
      <Button
        stretch
        kind={dangerous ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
    </SideBySide>
  );
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.place, { opacity: presence, marginTop: top, marginBottom: bottom }]}
    >
      <Card
        role="dialog"
        aria-label={title}
        style={[styles.dialog, !largeText && styles.roomy, { borderColor: colours.raised }]}
      >
        <ShrinkingScroll style={styles.body}>
          <Text kind="section" role="heading">
            {title}
          </Text>
          {message ? (
            <Text kind="paragraph" tone="muted">
              {message}
            </Text>
          ) : null}
          {children}
          {/* Pinned, they would leave no room for the rest above a keyboard. */}
          {largeText && buttons}
        </ShrinkingScroll>
        {!largeText && buttons}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.m },
  dialog: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
  },
  roomy: { padding: SPACE.l },
  body: { gap: SPACE.s },
});
