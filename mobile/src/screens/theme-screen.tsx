import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ui/menu-row';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { RADIUS } from '@/constants/layout';
import { type Theme, type ThemeChoice, THEMES } from '@/constants/themes';
import { useSetting } from '@/hooks/use-app';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useSystemTheme } from '@/hooks/use-theme';
import { t } from '@/i18n';

export function ThemeScreen() {
  const chosen = useSetting('theme');
  const changeSettings = useChangeSettings();
  const systemTheme = useSystemTheme();

  const choices: { choice: ThemeChoice; theme: Theme; hint: string }[] = [
    {
      choice: 'system',
      theme: { ...systemTheme, label: () => t('Automatic') },
      hint: t('Marigold or Brass, following your phone'),
    },
    { choice: 'marigold', theme: THEMES.marigold, hint: t('Light, with warm orange') },
    { choice: 'brass', theme: THEMES.brass, hint: t('Dark, with gold') },
    { choice: 'jamun', theme: THEMES.jamun, hint: t('Dark, with purple') },
  ];

  return (
    <PushedScreen title={t('Theme')}>
      <ScrollBody>
        {choices.map(({ choice, theme, hint }) => (
          <ChoiceRow
            key={choice}
            leading={<Swatch theme={theme} />}
            label={theme.label()}
            hint={hint}
            chosen={choice === chosen}
            onPress={() => changeSettings({ theme: choice })}
          />
        ))}
      </ScrollBody>
    </PushedScreen>
  );
}

function Swatch({ theme }: { theme: Theme }) {
  return (
    <View style={[styles.swatch, { backgroundColor: theme.page, borderColor: theme.raised }]}>
      <View style={[styles.accent, { backgroundColor: theme.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { padding: 9, borderWidth: 2, borderRadius: RADIUS.round },
  accent: { width: 18, height: 18, borderRadius: RADIUS.round },
});
