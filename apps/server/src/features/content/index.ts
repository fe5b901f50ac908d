import { ApiError, contentIdSchema, contentRoutes } from '@modem/core';
import { eq } from 'drizzle-orm';
import { checked, type Feature } from '../../platform';
import { listGuides, saveGuide } from './guides';
import { serviceLinks } from './schema';
import { searchShops } from './shops';

export const checkedId = (id: string): string =>
  checked(contentIdSchema, id, 'the id must be up to 64 lower-case letters, digits and dashes');

export const contentFeature: Feature = (api, { db }) => {
  api.handle(contentRoutes.guides, () => listGuides(db));

  api.handle(contentRoutes.publishGuide, async ({ params, body }) => {
    const guide = { ...body, id: checkedId(params.guideId) };
    await saveGuide(db, guide.id, guide);
    return guide;
  });

  api.handle(contentRoutes.withdrawGuide, async ({ params: { guideId } }) => {
    const guides = await listGuides(db);
    if (!guides.some(({ id }) => id === guideId)) throw new ApiError('not-found', 'no such guide');
    await saveGuide(db, guideId, null);
  });

  api.handle(contentRoutes.serviceLinks, async () => {
    const rows = await db.select().from(serviceLinks).orderBy(serviceLinks.id);
    return rows.map(({ link }) => link).sort((a, b) => a.position - b.position);
  });

  api.handle(contentRoutes.publishServiceLink, async ({ params, body }) => {
    const link = { ...body, id: checkedId(params.linkId) };
    await db
      .insert(serviceLinks)
      .values({ id: link.id, link })
      .onConflictDoUpdate({ target: serviceLinks.id, set: { link } });
    return link;
  });

  api.handle(contentRoutes.withdrawServiceLink, async ({ params }) => {
    const removed = await db
      .delete(serviceLinks)
      .where(eq(serviceLinks.id, checkedId(params.linkId)))
      .returning();
    if (removed.length === 0) throw new ApiError('not-found', 'no such link');
  });

  api.handle(contentRoutes.shops, ({ query }) => searchShops(db, query.q));
};
