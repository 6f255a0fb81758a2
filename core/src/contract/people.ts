import { z } from 'zod';
import { contactHashSchema } from './account';
import { idParams, idSchema, lineSchema } from './common';
import { memberSchema } from './members';
import { postSchema } from './posts';
import { productSummarySchema } from './products';
import { defineRoute } from './route';

export const MAX_CONTACT_HASHES = 5000;

const personSchema = memberSchema.extend({ isFollowed: z.boolean() });
export type Person = z.infer<typeof personSchema>;

const productsSchema = z.array(productSummarySchema);

const profileSchema = personSchema.extend({
  hidden: z.boolean(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** Null when they are for followers only and the viewer is not one, like `scans`. */
  routines: z.object({ am: productsSchema, pm: productsSchema }).nullable(),
  favourites: productsSchema,
  scans: z.array(postSchema).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

const peopleSchema = z.object({ items: z.array(personSchema) });
const memberBody = z.object({ userId: idSchema });

export const getProfile = defineRoute({
  method: 'GET',
  path: '/users/:id',
  summary: 'A profile, one’s own too, with its latest 20 favourites and 5 scans.',
  access: 'member',
  params: idParams,
  reply: profileSchema,
});

export const searchPeople = defineRoute({
  method: 'GET',
  path: '/users',
  summary: 'Up to 20 other members whose handle starts with `q`.',
  access: 'member',
  query: z.object({ q: lineSchema('A search', 100) }),
  reply: peopleSchema,
});

export const suggestPeople = defineRoute({
  method: 'GET',
  path: '/suggestions',
  summary: 'Up to 20 members to follow: friends of friends, then the most followed.',
  access: 'member',
  reply: peopleSchema,
});

export const matchContacts = defineRoute({
  method: 'POST',
  path: '/contacts/match',
  summary: 'Members who chose to be found by one of these hashes, which are not kept.',
  access: 'member',
  body: z.object({
    hashes: z
      .array(contactHashSchema)
      .max(MAX_CONTACT_HASHES, 'At most 5,000 contacts can be matched at once.'),
  }),
  reply: peopleSchema,
});

export const follow = defineRoute({
  method: 'POST',
  path: '/follows',
  summary: 'Follow a member; again has no effect. 422 `own_account`, `following_limit`.',
  access: 'member',
  body: memberBody,
});

export const unfollow = defineRoute({
  method: 'DELETE',
  path: '/follows/:id',
  summary: 'Stop following the member with this id.',
  access: 'member',
  params: idParams,
});

export const block = defineRoute({
  method: 'POST',
  path: '/blocks',
  summary: 'End follows both ways and hide each from the other. 422 `own_account`, `block_limit`.',
  access: 'member',
  body: memberBody,
});

export const unblock = defineRoute({
  method: 'DELETE',
  path: '/blocks/:id',
  summary: 'Lift one’s block of the member with this id.',
  access: 'member',
  params: idParams,
});

export const listBlocked = defineRoute({
  method: 'GET',
  path: '/blocks',
  summary: 'The members whom one has blocked, by handle and without avatars.',
  access: 'member',
  reply: z.object({ items: z.array(memberSchema) }),
});
