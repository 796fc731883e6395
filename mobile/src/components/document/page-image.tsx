import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { thumbnailOf } from '@/domain/document';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

type Props = Pick<
  ImageProps,
  'style' | 'contentFit' | 'accessibilityLabel' | 'allowDownscaling' | 'enforceEarlyResizing'
>;

/** Never cached on disk, where a copy would outlive the document. */
export function PrivateImage({ uri, ...props }: Props & { uri: string }) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      accessible={props.accessibilityLabel !== undefined}
      contentFit="contain"
      {...props}
    />
  );
}

interface PageProps extends Props {
  fileName: string | null;
  thumbnail?: boolean;
}

export function PageImage({ fileName, thumbnail, ...props }: PageProps) {
  const { files } = useApp().services;
  if (fileName === null) {
    return (
      <View style={[props.style, styles.missing]}>
        <Icon name="cloud-offline-outline" tone="muted" />
        {!thumbnail && (
          <Text kind="small" tone="muted" centred>
            {t('This page is missing from the backup')}
          </Text>
        )}
      </View>
    );
  }
  if (thumbnail)
    return <PrivateImage uri={files.uri(thumbnailOf(fileName))} contentFit="cover" {...props} />;
  return <PrivateImage uri={files.uri(fileName)} {...props} />;
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center' },
});
