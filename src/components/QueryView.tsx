import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { toApiError } from '@/api/errors';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { StateView, type StateViewProps } from '@/components/ui/StateView';
import { probeHealth, useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** The StateView props that explain why `query` has nothing to show. Null with data or in flight. */
export function useQueryFailure({
  data,
  error,
  refetch,
}: QueryState<unknown>): StateViewProps | null {
  const isOnline = useIsOnline();
  const apiError = error ? toApiError(error) : undefined;
  // These two answers also hide cached data.
  if (apiError?.status === 404) return { kind: 'unavailable' };
  if (apiError?.status === 403) return { kind: 'forbidden' };
  if (data !== undefined) return null;
  if (!isOnline) return { kind: 'offline', onRetry: probeHealth };
  if (!apiError) return null;
  const isClientError = apiError.status !== undefined && apiError.status < 500;
  return {
    kind: 'error',
    message: isClientError ? apiError.message : undefined,
    onRetry: () => refetch(),
  };
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Shown while the query loads. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading, error, offline, forbidden or unavailable state. */
export function QueryView<Data>({
  query,
  skeleton,
  isCompact,
  children,
}: QueryViewProps<Data> & Pick<StateViewProps, 'isCompact'>): ReactNode {
  const failure = useQueryFailure(query);
  if (failure) return <StateView {...failure} isCompact={isCompact} />;
  if (query.data === undefined) return skeleton ?? <Spinner style={styles.spinner} />;
  return children(query.data);
}

/**
 * A QueryView whose `children` and `skeleton` are whole screens. The other states get a header
 * with `title` and Back.
 */
export function QueryScreen<Data>({
  query,
  title,
  skeleton,
  children,
}: QueryViewProps<Data> & { title?: string }): ReactElement {
  const hasFailed = useQueryFailure(query) !== null;
  const hasOwnHeader = !hasFailed && (query.data !== undefined || skeleton !== undefined);
  const view = (
    <QueryView query={query} skeleton={skeleton}>
      {children}
    </QueryView>
  );
  return hasOwnHeader ? view : <Screen title={title}>{view}</Screen>;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
