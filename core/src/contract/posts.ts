import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery } from './common';
import { scoreSchema } from './labels';
import { memberSchema } from './members';
import { productSummarySchema } from './products';
import { reviewContentSchema } from './reviews';
import { defineRoute } from './route';

export const POST_TYPES = ['review', 'share', 'scan'] as const;
const MAX_CAPTION_LENGTH = 500;

export const captionSchema = z
  .string()
  .trim()
  .max(MAX_CAPTION_LENGTH, `A caption can be at most ${MAX_CAPTION_LENGTH} characters.`);

export const postSchema = z.object({
  id: idSchema,
  type: z.enum(POST_TYPES),
  author: memberSchema,
  product: productSummarySchema,
  caption: z.string(),
  review: reviewContentSchema.nullable(),
  /** The score of the label that was scanned, which may differ from the product's. */
  scan: scoreSchema.extend({ id: idSchema }).nullable(),
  hidden: z.boolean(),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

export const getFeed = defineRoute({
  method: 'GET',
  path: '/feed',
  summary: 'Reviews, shares and public scans of those followed, newest first, 20 a page.',
  access: 'member',
  query: pageQuery,
  reply: pageOf(postSchema),
});

export const listMemberPosts = defineRoute({
  method: 'GET',
  path: '/users/:id/posts',
  summary: 'A member’s reviews and shares, newest first, 20 a page.',
  access: 'member',
  params: idParams,
  query: pageQuery,
  reply: pageOf(postSchema),
});

export const shareProduct = defineRoute({
  method: 'POST',
  path: '/posts',
  summary: 'Share a product with the community. 422 `product_unnamed`, `objectionable_text`.',
  access: 'member',
  body: z.object({ productId: idSchema, caption: captionSchema.optional() }),
  reply: postSchema,
  status: 201,
});

export const deletePost = defineRoute({
  method: 'DELETE',
  path: '/posts/:id',
  summary: 'Delete one’s own share, or review with its photos. 409 `review_hidden`.',
  access: 'member',
  params: idParams,
});
