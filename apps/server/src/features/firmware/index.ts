import { firmwareImageSchema, operationRoutes } from '@modem/core';
import { eq } from 'drizzle-orm';
import { checked, type Feature } from '../../platform';
import { listImages } from './catalogue';
import { firmwareImages } from './schema';

export const firmwareFeature: Feature = (api, { db, clock }) => {
  api.handle(operationRoutes.firmwareImages, () => listImages(db));

  api.handle(operationRoutes.saveFirmwareImage, async ({ params, body }) => {
    const image = checked(
      firmwareImageSchema,
      { ...body, file: params.file },
      'a file name is 1 to 128 characters',
    );
    await db
      .insert(firmwareImages)
      .values({ ...image, listedAt: new Date(clock.now()) })
      .onConflictDoUpdate({ target: firmwareImages.file, set: body });
    return image;
  });

  api.handle(operationRoutes.withdrawFirmwareImage, async ({ params }) => {
    await db.delete(firmwareImages).where(eq(firmwareImages.file, params.file));
  });
};
