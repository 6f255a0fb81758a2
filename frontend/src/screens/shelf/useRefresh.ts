import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { syncIfStale, syncNow } from '@/api/sync';

/** Picks up what other devices did: on pulling down, and on coming back after a while. */
export function useRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  useFocusEffect(useCallback(() => syncIfStale(), []));
  async function onRefresh() {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
