import { useEffect } from 'react';
import { serverUrl } from '@/api/client';
import { refreshProfiles } from '@/api/community/people';
import { toast } from '@/components/base';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { useHasNewPosts } from './newPosts';

async function listen(token: string) {
  const { listenLive } = await import('@/api/community/live');
  return listenLive(serverUrl, token, {
    'feed:new': () => useHasNewPosts.setState(true),
    'follow:new'({ handle }) {
      toast.info(`@${handle} now follows you`, { id: 'new-follower' });
      refreshProfiles();
    },
  });
}

export function useLiveUpdates(): void {
  const token = useSession((session) => session.token);
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  useEffect(() => {
    if (!token || !hasNetwork) return;
    // If the code cannot be fetched, the feed is still refreshed by hand.
    const listening = listen(token).catch(() => undefined);
    return () => void listening.then((stop) => stop?.());
  }, [token, hasNetwork]);
}
