import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { Column } from '@/components/ui/layout';
import { useOverlays } from '@/components/ui/overlay-host';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { BrandMark } from '@/components/ui/brand-column';
import { SectionTitle } from '@/components/ui/section-title';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/layout';
import { t } from '@/i18n';
import config from '../../app.json';
import notices from '../../assets/notices.json';

type Notice = (typeof notices)[number];

export function AboutScreen() {
  const { show } = useOverlays();
  const { name, version } = config.expo;

  const header = (
    <Column>
      <Card style={styles.app}>
        <BrandMark />
        <Column gap={0}>
          <Text kind="section" centred>
            {name}
          </Text>
          <Text kind="small" tone="muted" centred selectable>
            {t('Version {version}', { version })}
          </Text>
        </Column>
      </Card>
      <SectionTitle>{t('Fonts, icons and libraries')}</SectionTitle>
    </Column>
  );

  const renderRow = (notice: Notice) => (
    <Touchable onPress={() => show(<NoticeSheet notice={notice} />)} style={styles.row}>
      <Text kind="rowTitle">{notice.name}</Text>
      <Text kind="meta" tone="muted">
        {notice.licence}
      </Text>
    </Touchable>
  );

  return (
    <PushedScreen title={t('About')}>
      <CardList
        items={notices}
        keyOf={(notice) => notice.name}
        renderRow={renderRow}
        textInset={SPACE.m}
        header={header}
      />
    </PushedScreen>
  );
}

function NoticeSheet({ notice }: { notice: Notice }) {
  return (
    <Sheet title={notice.name}>
      {notice.paragraphs.map((paragraph, index) => (
        <Text key={index} kind="meta" tone="muted">
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  app: { paddingVertical: SPACE.l },
  row: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
});
