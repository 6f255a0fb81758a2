import { getIngredientNotes, type IngredientNotes } from '@porescore/core/contract/notes';
import { hasPremiumAt } from '@porescore/core/premium';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { bulkStorage } from '@/device/storage';
import { useSession } from '@/store/session';
import { refreshMe, useMe } from '../account';
import { call } from '../client';
import { Refusal } from '../errors';
import { queryClient } from '../queryCache';
import { onSignOut } from '../session';
import { useHasPremium } from './standing';

const DOWNLOAD_EVERY_MS = 24 * 60 * 60 * 1000;
const NOTES = 'ingredient notes';
const KEPT = [NOTES, 'kept'];

// Stored apart from other queries, so that they can be removed the moment premium ends.
const meta = { persist: false };
const storageKey = (memberId: string) => `member/${memberId}/notes`;

function forgetNotes(memberId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [NOTES] });
  return bulkStorage.remove(storageKey(memberId));
}

onSignOut(forgetNotes);

async function downloadNotes(memberId: string): Promise<IngredientNotes> {
  const notes = await call(getIngredientNotes).catch(async (error: unknown) => {
    if (error instanceof Refusal && error.status === 402) await refreshMe();
    throw error;
  });
  const { member } = useSession.getState();
  if (member?.id === memberId && hasPremiumAt(member.subscription, new Date())) {
    queryClient.setQueryData(KEPT, notes);
    // With no room to store them, the notes still show until the app closes.
    await Promise.allSettled([bulkStorage.set(storageKey(memberId), notes)]);
  }
  return notes;
}

/** For premium members only. */
export function useNotes() {
  const { id } = useMe();
  return useQuery({
    queryKey: KEPT,
    queryFn: async () =>
      (await bulkStorage.get<IngredientNotes>(storageKey(id))) ?? downloadNotes(id),
    staleTime: Infinity,
    meta,
  });
}

/** Keeps the notes on the phone for as long as premium lasts, and no longer. */
export function useKeepNotes(): void {
  const { id } = useMe();
  const hasPremium = useHasPremium();
  useQuery({
    queryKey: [NOTES, 'download'],
    queryFn: async () => (await downloadNotes(id)).version,
    enabled: hasPremium,
    staleTime: DOWNLOAD_EVERY_MS,
    meta,
  });
  useEffect(() => {
    if (!hasPremium) void Promise.allSettled([forgetNotes(id)]);
  }, [hasPremium, id]);
}
