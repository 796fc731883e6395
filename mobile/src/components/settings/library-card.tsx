import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { countOf, formatBytes, groupInLakhs } from '@/domain/numbers';
import { useLibraryStats } from '@/hooks/use-documents';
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
              <Text tone="muted">{documents === 1 ? 'document' : 'documents'}</Text>
            </View>
            <Text kind="small" tone="muted">
              {countOf(pages, 'page')} · about {formatBytes(bytes)} of storage used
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
