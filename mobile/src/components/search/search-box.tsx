import { StyleSheet, View } from 'react-native';
import { ROW_GAP } from '@/constants/layout';
import { LIMITS } from '@/constants/limits';
import { t } from '@/i18n';
import { InputBox } from '../ui/field';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Input } from '../ui/text-field';

interface Props {
  text: string;
  onChange: (text: string) => void;
}

export function SearchBox({ text, onChange }: Props) {
  return (
    <InputBox>
      <View style={styles.glass}>
        <Icon name="search" tone="muted" />
      </View>
      <Input
        role="searchbox"
        aria-label={t('Search documents')}
        placeholder={t('Name, tag, amount or date')}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.searchText}
        value={text}
        onChangeText={onChange}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('Clear search')}
          size={18}
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  glass: { paddingLeft: ROW_GAP },
});
