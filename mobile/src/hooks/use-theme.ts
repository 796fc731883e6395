import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Theme, THEMES } from '@/constants/themes';
import { useSetting } from './use-app';

export const ThemeContext = createContext<Theme>(THEMES.marigold);

export function useColours(): Theme {
  return useContext(ThemeContext);
}

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.brass : THEMES.marigold;
}

export function useChosenTheme(): Theme {
  const choice = useSetting('theme');
  const systemTheme = useSystemTheme();
  return choice === 'system' ? systemTheme : THEMES[choice];
}
