import { StyleSheet, View } from 'react-native';
import { RADIUS, ROW_GAP, SPACE } from '@/constants/layout';
import { type DraftPage, keyOf, type WaitingPhoto } from '@/domain/draft';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { PageImage } from '../document/page-image';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { usePageActions } from './use-page-actions';
import { WaitingImage } from './waiting-image';

const THUMBNAIL = { width: 66, height: 88 };
export const PILE_TEXT_INSET = SPACE.m + THUMBNAIL.width + ROW_GAP;

interface Props {
  draftId: string;
  page: DraftPage;
  /** Its place in the whole pile. */
  index: number;
  documentNumber: number;
  /** Within its document. */
  pageNumber: number;
}

/** Each page has a row, joined or not, so that joining moves nothing under the finger. */
export function PileRow({ draftId, page, index, documentNumber, pageNumber }: Props) {
  const { draftPages } = useApp().library;
  const colours = useColours();
  const { adjust, confirmRemoval } = usePageActions(draftId);
  const isJoined = pageNumber > 1;
  const toggle = useAction(() => draftPages.setJoined(draftId, keyOf(page), !isJoined));
  const number = index + 1;

  return (
    <Row gap={ROW_GAP} style={styles.row}>
      <Touchable aria-label={t('Adjust page {number}', { number })} onPress={() => adjust(index)}>
        <PageImage
          thumbnail
          fileName={page.page.fileName}
          style={[styles.thumbnail, { borderColor: colours.raised }]}
        />
      </Touchable>
      <Column grow gap={0}>
        {isJoined ? (
          <Text kind="small" tone="muted">
            {t('Page {pageNumber} of document {documentNumber}', { pageNumber, documentNumber })}
          </Text>
        ) : (
          <Text kind="rowTitle">{t('Document {documentNumber}', { documentNumber })}</Text>
        )}
        {index > 0 && (
          <View style={styles.link}>
            <Button
              kind="link"
              label={isJoined ? t('Separate') : t('Join to above')}
              spokenLabel={
                isJoined
                  ? t('Separate page {number}', { number })
                  : t('Join page {number} to the one above', { number })
              }
              onPress={toggle.run}
            />
          </View>
        )}
      </Column>
      <IconButton
        icon="trash-outline"
        size={20}
        tone="muted"
        label={t('Remove page {number}', { number })}
        onPress={() => confirmRemoval(page, number)}
      />
    </Row>
  );
}

export function WaitingPileRow({
  photo,
  documentNumber,
}: {
  photo: WaitingPhoto;
  documentNumber: number;
}) {
  const colours = useColours();
  return (
    <Row gap={ROW_GAP} style={styles.row}>
      <View style={[styles.thumbnail, { borderColor: colours.raised }]}>
        <WaitingImage photo={photo} contentFit="cover" />
      </View>
      <Text kind="rowTitle" tone="muted" grow>
        {t('Document {documentNumber}', { documentNumber })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.m, paddingRight: SPACE.xs, paddingVertical: SPACE.s },
  thumbnail: { ...THUMBNAIL, borderWidth: 1, borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
  link: { alignItems: 'flex-start', marginLeft: -SPACE.s, marginBottom: -SPACE.s },
});
