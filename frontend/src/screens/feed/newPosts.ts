import { create } from 'zustand';

/** Whether the server has announced a post since the feed was last read. */
export const useHasNewPosts = create<boolean>(() => false);
