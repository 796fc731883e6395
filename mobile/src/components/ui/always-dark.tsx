import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { THEMES } from '@/constants/themes';
import { ThemeContext, useColours } from '@/hooks/use-theme';

/** Pictures are judged best on black, so screens about them are dark in every theme. */
export function AlwaysDark({ children }: { children: ReactNode }) {
  const colours = useColours();
  const inFront = useIsFocused();
  const dark = colours.dark
    ? colours
    : { ...THEMES.brass, accent: colours.accent, accentText: colours.accent };
  return (
    <ThemeContext value={dark}>
      {inFront && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
