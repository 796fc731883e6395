import { useNavigation } from '@react-navigation/native';
import { Chip, ChipWrap } from '@/components/ui/chip';
import { MenuRow } from '@/components/ui/menu-row';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { currentLanguage, t } from '@/i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';

/** For Welcome, where a newcomer must see their language without reading a word of another. */
export function LanguageChips() {
  const changeSettings = useChangeSettings();
  return (
    <ChipWrap>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language].own}
          active={language === currentLanguage()}
          onPress={() => changeSettings({ language })}
        />
      ))}
    </ChipWrap>
  );
}

export function LanguageRow() {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="language-outline"
      label={t('Language')}
      value={LANGUAGE_NAMES[currentLanguage()].own}
      onPress={() => navigation.navigate('Language')}
    />
  );
}
