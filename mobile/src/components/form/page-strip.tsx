import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { LIMITS } from '@/constants/limits';
import type { Draft } from '@/domain/draft';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useColours } from '@/hooks/use-theme';
import { RemovePageDialog } from '../capture/remove-page-dialog';
import { PageImage } from '../document/page-image';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** A draft's pages, to adjust, reorder, remove and add to. */
export function PageStrip({ draft: { id: draftId, pages } }: { draft: Draft }) {
  const { draftPages } = useApp().library;
  const navigation = useNavigation();
  const colours = useColours();
  const move = useAction(({ pageId, to }: { pageId: string; to: number }) =>
    draftPages.move(draftId, pageId, to),
  );
  const overlays = useOverlays();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pages}
    >
      {pages.map(({ page }, index) => {
        const name = `page ${index + 1}`;
        const adjust = () => navigation.navigate('AdjustPage', { draftId, index });
        const confirmRemoval = () =>
          overlays.show(<RemovePageDialog draftId={draftId} pageId={page.id} index={index} />);
        return (
          <Card key={page.id} flush>
            <Touchable aria-hidden onPress={adjust} style={{ backgroundColor: colours.raised }}>
              <PageImage fileName={page.fileName} style={styles.image} />
            </Touchable>
            <Row gap={0} style={styles.controls}>
              {index > 0 && (
                <IconButton
                  icon="arrow-back"
                  size={20}
                  label={`Move ${name} earlier`}
                  onPress={() => move.run({ pageId: page.id, to: index - 1 })}
                />
              )}
              <IconButton icon="crop-outline" size={20} label={`Adjust ${name}`} onPress={adjust} />
              <IconButton
                icon="trash-outline"
                size={20}
                label={`Remove ${name}`}
                onPress={confirmRemoval}
              />
              {index < pages.length - 1 && (
                <IconButton
                  icon="arrow-forward"
                  size={20}
                  label={`Move ${name} later`}
                  onPress={() => move.run({ pageId: page.id, to: index + 1 })}
                />
              )}
            </Row>
          </Card>
        );
      })}
      {pages.length < LIMITS.pagesPerDocument && (
        <Touchable
          onPress={() => navigation.navigate('Capture', { draftId, fromForm: true })}
          style={[styles.add, { backgroundColor: colours.card }]}
        >
          <Icon name="camera-outline" size={28} tone="accentText" />
          <Text kind="small" tone="accentText">
            Add page
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  pages: { flexGrow: 1, gap: SPACE.s },
  image: { width: 168, height: 176, margin: SPACE.s },
  controls: { justifyContent: 'space-evenly' },
  add: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
  },
});
