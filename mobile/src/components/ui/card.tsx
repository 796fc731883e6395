import { createContext, useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';

const OnCard = createContext(false);

/** A colour for a control that stands out from what it lies on: the page, or a card. */
export function useFill(): string {
  const colours = useColours();
  const fillOnCard = colours.dark ? colours.raised : colours.page;
  return useContext(OnCard) ? fillOnCard : colours.card;
}

interface Props extends ViewProps {
  /** For rows that bring their own padding. */
  flush?: boolean;
}

export function Card({ flush, style, ...props }: Props) {
  const colours = useColours();
  return (
    <OnCard value>
      <View
        style={[styles.card, !flush && styles.padded, { backgroundColor: colours.card }, style]}
        {...props}
      />
    </OnCard>
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  const colours = useColours();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginLeft: inset,
        backgroundColor: colours.raised,
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.m, gap: SPACE.m },
});
