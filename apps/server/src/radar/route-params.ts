import { scanIdSchema } from '@tornado/model/radar-api';
import { siteIdSchema } from '@tornado/model/site';
import { findSite } from '@tornado/model/sites';
import { z } from 'zod';

export const siteParamsSchema = z.object({
  siteId: siteIdSchema.refine(findSite, 'Unknown radar site'),
});

export const scanParamsSchema = siteParamsSchema.extend({ scanId: scanIdSchema });

export const revisionParamsSchema = scanParamsSchema.extend({
  revision: z.string().regex(/^[\w-]{1,32}$/),
});

export const cutParamsSchema = revisionParamsSchema.extend({
  cutIndex: z.coerce.number().int().min(0).max(99),
});
