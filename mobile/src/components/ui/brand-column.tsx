import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';
import mark from '../../../assets/mark.png';
import { Column } from './layout';
import { ScrollBody } from './scroll-body';
import { Text } from './text';

export function BrandMark() {
  return <Image source={mark} style={styles.mark} />;
}

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A centred column: the mark, a title, a few words, and then the controls. */
export function BrandColumn({ title, message, children }: Props) {
  return (
    <ScrollBody>
      <Column gap={SPACE.m} style={styles.column}>
        <BrandMark />
        <Text kind="title" role="heading" centred tight>
          {title}
        </Text>
        {message ? (
          <Text kind="paragraph" tone="muted" centred>
            {message}
          </Text>
        ) : null}
        {children}
      </Column>
    </ScrollBody>
  );
}

/** The column as a whole screen, with no bar above it. */
export function BrandScreen(props: Props) {
  const colours = useColours();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Column
      grow
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        paddingHorizontal: SPACE.s,
        backgroundColor: colours.page,
      }}
    >
      <BrandColumn {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: SPACE.m,
  },
  mark: { width: 72, height: 72, alignSelf: 'center' },
});
