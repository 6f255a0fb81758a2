import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery } from './common';
import { memberSchema } from './members';
import { postSchema } from './posts';
import { productSummarySchema } from './products';
import { defineRoute } from './route';

export const TARGET_TYPES = ['post', 'review', 'user', 'product'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

const MAX_REASON_LENGTH = 1000;

export const newReportSchema = z.object({
  targetType: z.enum(TARGET_TYPES),
  targetId: idSchema,
  reason: z
    .string()
    .trim()
    .min(1, 'Say what is wrong.')
    .max(MAX_REASON_LENGTH, 'A reason can be at most 1,000 characters.'),
});
export type NewReport = z.infer<typeof newReportSchema>;

/** One of `post`, `member` and `product` holds the reported thing. A review comes as its post. */
const reportSchema = z.object({
  id: idSchema,
  targetType: z.enum(TARGET_TYPES),
  targetId: idSchema,
  reason: z.string(),
  createdAt: instantSchema,
  post: postSchema.nullable(),
  member: memberSchema.nullable(),
  product: productSummarySchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const createReport = defineRoute({
  method: 'POST',
  path: '/reports',
  summary: 'Report something to the moderators. A repeat replaces the open report’s reason.',
  access: 'member',
  body: newReportSchema,
  reply: z.object({ id: idSchema }),
  status: 201,
});

export const listReports = defineRoute({
  method: 'GET',
  path: '/reports',
  summary: 'The open reports, newest first, 20 a page.',
  access: 'moderator',
  query: pageQuery,
  reply: pageOf(reportSchema),
});

export const resolveReport = defineRoute({
  method: 'PATCH',
  path: '/reports/:id',
  summary:
    'Hide the reported thing, which closes all its reports, or dismiss this one. 409 `report_closed`.',
  access: 'moderator',
  params: idParams,
  body: z.object({ status: z.enum(['hidden', 'dismissed']) }),
});
