import { z } from 'zod';

export const idSchema = z.uuid();
export const idParams = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true });

/** One line as people type or paste it: stray and repeated white space is dropped. */
export function lineSchema(label: string, maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .max(maxLength, `${label} can be at most ${maxLength} characters.`);
}

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
