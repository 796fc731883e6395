import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePinnedDocuments } from '@/hooks/use-documents';
import { useLargeText } from '@/hooks/use-large-text';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { PageImage } from '../document/page-image';
import { Icon } from '../ui/icon';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Two to a line, so that each is one tap from opening the app. */
export function PinnedDocuments() {
  const colours = useColours();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const pinned = usePinnedDocuments();
  if (pinned.length === 0) return null;

  return (
    <View style={styles.tiles}>
      {pinned.map(({ id, name, contactName, coverFileName }) => (
        <Touchable
          key={id}
          aria-label={[t('Pinned: {name}', { name }), contactName].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('DocumentDetail', { id })}
          style={[
            styles.tile,
            { flexBasis: largeText ? '100%' : '40%', backgroundColor: colours.card },
          ]}
        >
          <PageImage
            thumbnail
            fileName={coverFileName}
            style={[styles.thumbnail, { backgroundColor: colours.raised }]}
          />
          <Column grow gap={0}>
            <Text kind="small" numberOfLines={2}>
              {name}
            </Text>
            {contactName !== null && (
              <Text kind="meta" tone="muted" numberOfLines={1}>
                {contactName}
              </Text>
            )}
          </Column>
          <Icon name="bookmark" size={12} tone="accentText" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.s,
    borderRadius: RADIUS.card,
  },
  thumbnail: { width: 32, height: 40, borderRadius: RADIUS.thumbnail },
});
