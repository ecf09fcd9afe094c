import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { UserSession } from '@xeira/domain';
import { intersection } from 'es-toolkit';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { forgetUser } from '../application/signOut';
import { openWorkspace, type Workspace } from '../application/workspace';
import type { Database, Topic } from '../db/database';
import { createRequiredContext } from '../lib/requiredContext';
import { type Services, useServices } from '../services/services';
import { createTileCache, type TileCache } from '../tiles/cache';
import { useForeground } from './useForeground';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

// The library's default is a timer, which costs every screen a frame.
notifyManager.setScheduler(queueMicrotask);

type Opened = Readonly<{ workspace: Workspace; tiles: TileCache; queries: QueryClient }>;

type Props = Readonly<{ session: UserSession; children: ReactNode }>;

const [UserContext, useUser] = createRequiredContext<Opened & Pick<Props, 'session'>>('User');

export { useUser };

/** Holds one user's database, sync and cached reads, for as long as they are signed in. */
export function UserProvider({ session, children }: Props): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [opened, setOpened] = useState<Opened | null>(null);

  useEffect(() => {
    const opening = open(services, session.subject);
    opening.then(setOpened, showBoundary);
    return () =>
      void opening.then((each) => close(services, each)).catch(services.system.reportError);
  }, [services, session.subject, showBoundary]);

  // At launch, and again when an ended session has been renewed.
  useEffect(() => void opened?.workspace.engine.syncNow(), [opened, session]);
  useForeground(() => void opened?.workspace.engine.syncNow());

  const user = useMemo(() => opened && { ...opened, session }, [opened, session]);
  if (!user) return null;
  return (
    <UserContext value={user}>
      <QueryClientProvider client={user.queries}>{children}</QueryClientProvider>
    </UserContext>
  );
}

async function open(services: Services, uid: string): Promise<Opened> {
  const workspace = await openWorkspace(services, uid);
  return {
    workspace,
    tiles: createTileCache(services, uid),
    queries: queriesOver(workspace.database),
  };
}

async function close(services: Services, { workspace, tiles, queries }: Opened): Promise<void> {
  tiles.stop();
  queries.clear();
  // Someone else can answer "Sign in again", and then the last user has left without signing out.
  const { session } = services.account.state.get();
  const isReplaced = session && session.subject !== workspace.uid;
  try {
    if (isReplaced) await forgetUser(services, workspace, tiles);
  } finally {
    await workspace.close();
  }
}

/** A read stays good until a commit touches one of its topics. */
function queriesOver(database: Database): QueryClient {
  // The library would pause while offline, and these all work on the phone itself.
  const local = { networkMode: 'always', retry: false } as const;
  const client = new QueryClient({
    defaultOptions: { queries: { ...local, staleTime: Infinity }, mutations: local },
  });
  database.onCommit((topics) => {
    void client.invalidateQueries({
      predicate: ({ meta }) => intersection(meta?.topics ?? [], topics).length > 0,
    });
  });
  return client;
}
