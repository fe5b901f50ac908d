import { ApiError, type TvModel } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { tvModels } from './schema';

export async function listTvModels(db: Db): Promise<TvModel[]> {
  const rows = await db.select().from(tvModels).orderBy(tvModels.id);
  return rows.map(({ model }) => model);
}

export async function saveTvModel(db: Db, model: TvModel): Promise<TvModel> {
  await db
    .insert(tvModels)
    .values({ id: model.id, model })
    .onConflictDoUpdate({ target: tvModels.id, set: { model } });
  return model;
}

export async function withdrawTvModel(db: Db, id: string): Promise<void> {
  const { rowCount } = await db.delete(tvModels).where(eq(tvModels.id, id));
  if (!rowCount) throw new ApiError('not-found', 'no such model');
}
