import {
  ApiError,
  firmwareFits,
  type FirmwareImage,
  type FirmwareOffer,
  type ModemInfo,
} from '@modem/core';
import { arrayContains, desc } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { createStateCache, readLineState } from '../line-state';
import { firmwareImages } from './schema';

/** Newest first. */
export const listImages = (db: Db, model?: string): Promise<FirmwareImage[]> =>
  db
    .select()
    .from(firmwareImages)
    .where(model === undefined ? undefined : arrayContains(firmwareImages.models, [model]))
    .orderBy(desc(firmwareImages.listedAt));

const modemOf = async (db: Db, lineId: string): Promise<ModemInfo | null> =>
  (await readLineState(db, lineId)).reading.modem;

async function imagesFor(db: Db, modem: ModemInfo | null): Promise<FirmwareImage[]> {
  if (!modem?.model) return [];
  return (await listImages(db, modem.model)).filter((image) => firmwareFits(image, modem));
}

/** A rough size of a modem's details. */
const MODEM_BYTES = 1024;

/** Phones poll for the offer, so a line's whole reading is not fetched each time for its model. */
export function createOfferReader(
  services: Services,
): (lineId: string) => Promise<FirmwareOffer | null> {
  const { db } = services;
  const cached = createStateCache<ModemInfo | null>(services, { bytesOf: () => MODEM_BYTES });
  return async (lineId) => {
    const [image] = await imagesFor(db, await cached(lineId, () => modemOf(db, lineId)));
    return image ?? null;
  };
}

/** The file that brings a line's modem to a version; none if it runs that version already. */
export async function firmwareFile(
  db: Db,
  lineId: string,
  version: string,
): Promise<string | undefined> {
  const modem = await modemOf(db, lineId);
  if (modem?.firmware === version) return undefined;
  const image = (await imagesFor(db, modem)).find((each) => each.version === version);
  if (image) return image.file;
  throw new ApiError('unsupported', 'the catalogue has no such image for this modem', {
    reason: 'no-firmware',
  });
}
