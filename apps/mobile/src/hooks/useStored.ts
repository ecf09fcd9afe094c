import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import type { Reader, Topic } from '../db/database';
import { useUser } from './UserProvider';

type Shared = Readonly<{
  meta: { topics: readonly Topic[] };
  enabled: () => boolean;
  throwOnError: true;
}>;

/** A covered screen reads nothing. Focus is asked for, not followed, which would render it again. */
export function useStoredOptions(topics: readonly Topic[]): Shared {
  const navigation = useNavigation();
  const enabled = (): boolean => topics.length === 0 || navigation.isFocused();
  return { meta: { topics }, enabled, throwOnError: true };
}

/** For after each navigation: the screens that are now shown read what they have missed. */
export function useCatchUp(): () => void {
  const queries = useQueryClient();
  return () =>
    void queries.refetchQueries(
      { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
      { cancelRefetch: false }
    );
}

/** Reads from the database, and again after each commit to one of the topics. */
export function useStored<Result>(
  queryKey: readonly unknown[],
  topics: readonly Topic[],
  read: (sql: Reader) => Promise<Result>,
  options: Pick<UseQueryOptions<Result>, 'placeholderData' | 'gcTime'> = {}
): Result | undefined {
  const { database } = useUser().workspace;
  return useQuery({
    ...useStoredOptions(topics),
    queryKey,
    queryFn: () => database.read(read),
    ...options,
  }).data;
}
