import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBackButton } from '@/hooks/use-back-button';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { DeleteDialog } from '../document/delete-dialog';
import { MoveSheet } from '../folders/move-sheet';
import { type Action, ActionSheet, ActionStrip } from '../ui/actions';
import { BottomBar } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';
import { Text } from '../ui/text';
import { ChangePersonSheet } from './change-person-sheet';
import { ChangeTypeSheet } from './change-type-sheet';
import { RetagSheet } from './retag-sheet';

interface Props {
  ids: string[];
  onSelectAll: () => void;
  onFinish: () => void;
}

export function SelectionBar({ ids, onSelectAll, onFinish }: Props) {
  const colours = useColours();
  const navigation = useNavigation();
  const { show } = useOverlays();
  const tally = t('{count, plural, one {# selected} other {# selected}}', { count: ids.length });
  useAnnouncement(tally);
  useBackButton(onFinish);

  const lessUsed: Action[] = [
    {
      icon: 'shapes-outline',
      label: t('Type'),
      onPress: () => show(<ChangeTypeSheet ids={ids} onChanged={onFinish} />),
    },
    {
      icon: 'person-outline',
      label: t('Person'),
      onPress: () => show(<ChangePersonSheet ids={ids} onChanged={onFinish} />),
    },
  ];
  const actions: Action[] = [
    {
      icon: 'folder-outline',
      label: t('Move'),
      onPress: () => show(<MoveSheet ids={ids} onMoved={onFinish} />),
    },
    {
      icon: 'pricetags-outline',
      label: t('Tags'),
      onPress: () => show(<RetagSheet ids={ids} onChanged={onFinish} />),
    },
    {
      icon: 'create-outline',
      label: t('Edit'),
      onPress: () => show(<ActionSheet title={t('What to change')} actions={lessUsed} />),
    },
    {
      icon: 'document-text-outline',
      label: t('Send as one PDF'),
      onPress: () => navigation.navigate('SendAsPdf', { ids }),
    },
    {
      icon: 'trash-outline',
      label: t('Delete'),
      dangerous: true,
      onPress: () => show(<DeleteDialog ids={ids} onDeleted={onFinish} />),
    },
  ];

  return (
    <BottomBar>
      <Card flush style={[styles.bar, { borderColor: colours.accent }]}>
        <Row gap={0}>
          <IconButton icon="close" label={t('Stop selecting')} onPress={onFinish} />
          <Text kind="rowTitle" grow>
            {tally}
          </Text>
          <Button kind="link" label={t('Select all')} onPress={onSelectAll} />
        </Row>
        <ActionStrip actions={actions} />
      </Card>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // The bottom margin clears the tab bar's raised button.
  bar: { padding: SPACE.xs, marginTop: SPACE.s, marginBottom: SPACE.l, borderWidth: 1 },
});
