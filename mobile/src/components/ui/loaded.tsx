import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { errorMessage } from '@/domain/errors/user-error';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { Banner } from './banner';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** A query's data once there is some; until then a spinner, or what went wrong. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  if (data !== undefined) return children(data);
  if (!error) return <Spinner />;
  return (
    <Banner
      kind="error"
      message={errorMessage(error)}
      action={{ label: t('Retry'), onPress: () => void refetch() }}
    />
  );
}

export function Spinner() {
  const colours = useColours();
  return (
    <ActivityIndicator
      aria-label={t('Loading')}
      color={colours.accentText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.xl },
});
