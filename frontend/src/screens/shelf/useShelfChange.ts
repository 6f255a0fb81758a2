import { useMutation } from '@tanstack/react-query';
import { messageOf } from '@/api/errors';
import type { Commands } from '@/api/queue/commands';
import { commands } from '@/api/sync';
import { toast } from '@/components/base';

type Change = (commands: Commands) => Promise<unknown>;

/** For a sheet, which shows the error itself: a toast would appear behind it. */
export function useShelfChange() {
  return useMutation({ mutationFn: (change: Change) => change(commands()) });
}

/** Whether the change was queued. If not, a toast says why. */
export async function changeShelf(change: Change): Promise<boolean> {
  try {
    await change(commands());
    return true;
  } catch (error) {
    toast.error(messageOf(error));
    return false;
  }
}
