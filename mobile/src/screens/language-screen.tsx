import { ChoiceRow } from '@/components/ui/menu-row';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useApp, useSetting } from '@/hooks/use-app';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { t } from '@/i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';

export function LanguageScreen() {
  const ofPhone = useApp().language.ofPhone();
  const chosen = useSetting('language');
  const changeSettings = useChangeSettings();

  return (
    <PushedScreen title={t('Language')}>
      <ScrollBody>
        <ChoiceRow
          label={t('Same as your phone')}
          hint={LANGUAGE_NAMES[ofPhone].own}
          chosen={chosen === 'system'}
          onPress={() => changeSettings({ language: 'system' })}
        />
        {LANGUAGES.map((language) => {
          const { own, english } = LANGUAGE_NAMES[language];
          return (
            <ChoiceRow
              key={language}
              label={own}
              hint={own === english ? undefined : english}
              chosen={chosen === language}
              onPress={() => changeSettings({ language })}
            />
          );
        })}
      </ScrollBody>
    </PushedScreen>
  );
}
