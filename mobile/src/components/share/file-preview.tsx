import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { hasCode } from '@/domain/errors/user-error';
import type { Preparation } from '@/hooks/use-sharing';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { Zoomable } from '../ui/zoomable';
import { PageStepper } from './page-stepper';
import { SheetPreview } from './sheet-preview';

/** The header, the size limits and the Share button come first, and the preview gets the rest. */
const HEIGHT_OF_CONTROLS = 430;
const SMALLEST = 96;
const LARGEST = 280;
const ENLARGED_SHARE_OF_SCREEN = 0.62;

interface Props {
  preparation: Preparation;
  index: number;
  onIndexChange: (index: number) => void;
}

export function FilePreview({ preparation, index, onIndexChange }: Props) {
  const colours = useColours();
  const screen = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  const { key, query, fraction, readableBytes } = preparation;

  const height = enlarged
    ? screen.height * ENLARGED_SHARE_OF_SCREEN
    : Math.min(LARGEST, Math.max(SMALLEST, screen.height - HEIGHT_OF_CONTROLS));
  const room = { width: screen.width - 4 * SPACE.s, height: height - 2 * SPACE.s };
  const prepared = query.data?.();
  const sheet = prepared?.sheets[index];
  const id = `${key} ${index}`;

  // Trying again cannot help. The banner under the size limits offers what can.
  if (hasCode(query.error, 'limit_out_of_reach') && readableBytes !== null) return null;
  if (!prepared || !sheet) {
    return (
      <Card style={[styles.waiting, { minHeight: height + TOUCH_TARGET }]}>
        <Column gap={0}>
          <Loaded query={query}>{() => null}</Loaded>
          {!query.error && <ProgressBar label={t('Making the file')} done={fraction} total={1} />}
        </Column>
      </Card>
    );
  }

  return (
    <Card flush>
      <View style={[styles.stage, { backgroundColor: colours.raised }]}>
        <Zoomable key={id} size={room}>
          <SheetPreview id={id} getSheet={() => sheet} room={room} />
        </Zoomable>
      </View>
      <Row gap={0} style={styles.caption}>
        <Text kind="meta" tone="muted" grow tight numberOfLines={1} ellipsizeMode="middle">
          {prepared.file.name}
        </Text>
        <PageStepper index={index} count={prepared.sheets.length} onChange={onIndexChange} />
        <IconButton
          icon={enlarged ? 'contract-outline' : 'expand-outline'}
          label={enlarged ? t('Make the preview smaller') : t('Make the preview larger')}
          size={20}
          onPress={() => setEnlarged(!enlarged)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { justifyContent: 'center' },
  stage: { padding: SPACE.s },
  caption: { paddingLeft: SPACE.m },
});
