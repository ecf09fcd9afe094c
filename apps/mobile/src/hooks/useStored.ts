import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Reader, Topic } from '../db/database';
import { useUser } from './UserProvider';

type Shared = Readonly<{
  meta: { topics: readonly Topic[] };
  subscribed: boolean;
  throwOnError: true;
}>;

/** A screen that is covered follows no topic until it is shown again. */
export function useStoredOptions(topics: readonly Topic[]): Shared {
  const subscribed = useIsFocused() || topics.length === 0;
  return { meta: { topics }, subscribed, throwOnError: true };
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
