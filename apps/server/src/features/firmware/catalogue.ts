import {
  ApiError,
  firmwareFits,
  type FirmwareImage,
  type FirmwareOffer,
  type ModemInfo,
} from '@modem/core';
import { arrayContains, desc } from 'drizzle-orm';
import type { Db } from '../../platform';
import { readLineState } from '../history';
import { firmwareImages } from './schema';

/** Newest first. */
export const listImages = (db: Db, model?: string): Promise<FirmwareImage[]> =>
  db
    .select()
    .from(firmwareImages)
    .where(model === undefined ? undefined : arrayContains(firmwareImages.models, [model]))
    .orderBy(desc(firmwareImages.listedAt));

async function imagesFor(db: Db, modem: ModemInfo | null): Promise<FirmwareImage[]> {
  if (!modem?.model) return [];
  return (await listImages(db, modem.model)).filter((image) => firmwareFits(image, modem));
}

export async function firmwareOffer(db: Db, lineId: string): Promise<FirmwareOffer | null> {
  const { reading } = await readLineState(db, lineId);
  const [image] = await imagesFor(db, reading.modem);
  return image ?? null;
}

/** The file that brings a line's modem to a version; none if it runs that version already. */
export async function firmwareFile(
  db: Db,
  lineId: string,
  version: string,
): Promise<string | undefined> {
  const { modem } = (await readLineState(db, lineId)).reading;
  if (modem?.firmware === version) return undefined;
  const image = (await imagesFor(db, modem)).find((each) => each.version === version);
  if (image) return image.file;
  throw new ApiError('unsupported', 'the catalogue has no such image for this modem', {
    reason: 'no-firmware',
  });
}
