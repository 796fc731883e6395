import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { formatBytes } from '@/domain/numbers';
import { useLibraryStats } from '@/hooks/use-documents';
import { t } from '@/i18n';
import { groupInLakhs } from '@/i18n/digits';
import { BackupHeadline } from '../backup/backup-headline';
import { Card, Divider } from '../ui/card';
import { Column } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { Text } from '../ui/text';

export function LibraryCard() {
  const stats = useLibraryStats();
  return (
    <Card>
      <Loaded query={stats}>
        {({ documents, pages, bytes }) => (
          <Column gap={0}>
            <View style={styles.count}>
              <Text kind="figure" tight>
                {groupInLakhs(documents)}
              </Text>
              <Text tone="muted">
                {t(
                  '{count, plural, one {document on this phone} other {documents on this phone}}',
                  { count: documents },
                )}
              </Text>
            </View>
            <Text kind="small" tone="muted">
              {t('{count, plural, one {# page} other {# pages}}', { count: pages })} ·{' '}
              {t('about {size} of storage used', { size: formatBytes(bytes) })}
            </Text>
          </Column>
        )}
      </Loaded>
      <Divider />
      <BackupHeadline />
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s },
});
