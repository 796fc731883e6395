import { StyleSheet, View } from 'react-native';
import { RADIUS, ROW_GAP, SPACE } from '@/constants/layout';
import { tint } from '@/constants/themes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLargeText } from '@/hooks/use-large-text';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { ScrollIntoView } from './scroll-into-view';
import { Text } from './text';

export interface BannerProps {
  kind: 'error' | 'tip';
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ kind, title, message, icon, action, onDismiss }: BannerProps) {
  const colours = useColours();
  const largeText = useLargeText();
  const isError = kind === 'error';
  useAnnouncement(isError ? message : undefined);
  const surface = isError
    ? { borderWidth: 1, borderColor: colours.danger, backgroundColor: colours.card }
    : { backgroundColor: tint(colours.accent, 0.15) };

  return (
    <View style={[styles.banner, surface]}>
      <Row gap={ROW_GAP} style={styles.message}>
        {!largeText && (
          <Icon
            name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
            tone={isError ? 'danger' : 'accentText'}
          />
        )}
        <Column grow gap={SPACE.xxs}>
          {title ? <Text kind="rowTitle">{title}</Text> : null}
          <Text kind="small" role={isError ? 'alert' : undefined}>
            {message}
          </Text>
        </Column>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon="close"
              label={t('Dismiss')}
              size={20}
              tone="muted"
              onPress={onDismiss}
            />
          </View>
        )}
      </Row>
      {action && (
        <View style={[styles.action, { marginLeft: largeText ? -SPACE.s : SPACE.l }]}>
          <Button kind="link" {...action} />
        </View>
      )}
    </View>
  );
}

/** Shows nothing while there is no error. */
export function ErrorBanner({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <ScrollIntoView key={message}>
      <Banner kind="error" message={message} />
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, paddingHorizontal: SPACE.m, paddingVertical: ROW_GAP },
  message: { alignItems: 'flex-start' },
  action: { alignItems: 'flex-start', marginBottom: -SPACE.s },
  dismiss: { margin: -ROW_GAP },
});
