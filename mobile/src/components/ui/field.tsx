import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColours } from '@/hooks/use-theme';
import { useFill } from './card';
import { Column, Row } from './layout';
import { ScrollIntoView } from './scroll-into-view';
import { Text } from './text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: Props) {
  return (
    <Column gap={SPACE.xs}>
      <Text kind="small" tone="muted">
        {label}
      </Text>
      {children}
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text kind="meta" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function ErrorText({ children }: { children?: string }) {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <ScrollIntoView key={children}>
      <Text kind="small" tone="danger" role="alert">
        {children}
      </Text>
    </ScrollIntoView>
  );
}

/** The filled shape of an input. */
export function InputBox({ invalid, children }: { invalid?: boolean; children: ReactNode }) {
  const colours = useColours();
  const fill = useFill();
  return (
    <Row
      gap={0}
      style={[styles.box, { backgroundColor: fill, borderColor: invalid ? colours.danger : fill }]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: CONTROL_HEIGHT, borderRadius: RADIUS.control, borderWidth: 1 },
});
