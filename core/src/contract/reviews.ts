import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery } from './common';
import { photoSchema } from './media';
import { memberSchema } from './members';
import { defineRoute } from './route';

export const WORKED_ANSWERS = ['yes', 'no', 'unsure'] as const;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_REVIEW_PHOTOS = 3;

const RATING_MESSAGE = 'Choose a rating from 1 to 5.';

export const reviewContentSchema = z.object({
  id: idSchema,
  rating: z.int(),
  worked: z.enum(WORKED_ANSWERS),
  text: z.string(),
  photos: z.array(photoSchema),
});

const reviewSchema = reviewContentSchema.extend({
  postId: idSchema,
  productId: idSchema,
  author: memberSchema,
  hidden: z.boolean(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewDraftSchema = z.object({
  rating: z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE),
  worked: z.enum(WORKED_ANSWERS, 'Say whether it worked for you.'),
  text: z.string().trim().max(MAX_REVIEW_LENGTH, 'A review can be at most 1,000 characters.'),
  photoKeys: z
    .array(idSchema)
    .max(MAX_REVIEW_PHOTOS, `A review can have at most ${MAX_REVIEW_PHOTOS} photos.`),
});
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

const productCommunitySchema = z.object({
  reviewCount: z.int(),
  averageRating: z.number().nullable(),
  /** How many people whom the member follows have it in use or as a favourite. */
  followedUsers: z.int(),
  ownReview: reviewSchema.nullable(),
});
export type ProductCommunity = z.infer<typeof productCommunitySchema>;

export const getProductCommunity = defineRoute({
  method: 'GET',
  path: '/products/:id/community',
  summary: 'A product’s average rating, its users among those followed, and one’s own review.',
  access: 'member',
  params: idParams,
  reply: productCommunitySchema,
});

export const listReviews = defineRoute({
  method: 'GET',
  path: '/products/:id/reviews',
  summary: 'A product’s reviews, newest first, 20 a page.',
  access: 'member',
  params: idParams,
  query: pageQuery,
  reply: pageOf(reviewSchema),
});

export const createReview = defineRoute({
  method: 'POST',
  path: '/reviews',
  summary:
    'Post a review, which reaches followers’ feeds. 409 `review_exists`; 422 `product_unnamed`, `objectionable_text`, `upload_expired`.',
  access: 'member',
  body: reviewDraftSchema.partial({ text: true, photoKeys: true }).extend({ productId: idSchema }),
  reply: reviewSchema,
  status: 201,
});

export const updateReview = defineRoute({
  method: 'PATCH',
  path: '/reviews/:id',
  summary: 'Edit one’s own review. A hidden one stays hidden; photos left out are deleted.',
  access: 'member',
  params: idParams,
  body: reviewDraftSchema.partial(),
  reply: reviewSchema,
});
