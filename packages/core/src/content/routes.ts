import { z } from 'zod';
import { route } from '../api';
import {
  guideDraftSchema,
  guideSchema,
  serviceLinkDraftSchema,
  serviceLinkSchema,
  SHOP_QUERY_LENGTH,
  SHOP_RESULT_LIMIT,
  shopSchema,
} from './schemas';

export const contentRoutes = {
  guides: route({
    method: 'GET',
    path: '/guides',
    summary: 'List the guides and videos',
    response: z.array(guideSchema),
  }),
  serviceLinks: route({
    method: 'GET',
    path: '/services',
    summary: "List the links to the operator's other services",
    response: z.array(serviceLinkSchema),
  }),
  shops: route({
    method: 'GET',
    path: '/shops',
    summary: `Find up to ${SHOP_RESULT_LIMIT} shops by town, street, postcode or name, ignoring case and accents`,
    query: z.object({ q: z.string().max(SHOP_QUERY_LENGTH).default('') }),
    response: z.array(shopSchema),
  }),
  publishGuide: route({
    method: 'PUT',
    path: '/operator/guides/:guideId',
    summary: 'Publish a guide, or replace one, a built-in one included',
    access: 'operator',
    body: guideDraftSchema,
    response: guideSchema,
    limits: { bodyBytes: 64 * 1024 },
  }),
  withdrawGuide: route({
    method: 'DELETE',
    path: '/operator/guides/:guideId',
    summary: 'Withdraw a guide, a built-in one included',
    access: 'operator',
  }),
  publishServiceLink: route({
    method: 'PUT',
    path: '/operator/services/:linkId',
    summary: 'Publish or replace a link to another service',
    access: 'operator',
    body: serviceLinkDraftSchema,
    response: serviceLinkSchema,
  }),
  withdrawServiceLink: route({
    method: 'DELETE',
    path: '/operator/services/:linkId',
    summary: 'Withdraw a link',
    access: 'operator',
  }),
};
