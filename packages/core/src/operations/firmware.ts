import { z } from 'zod';

const label = z.string().min(1).max(128);

/** An image that the operator has stored on the ACS, and the modems that may install it. */
export const firmwareImageSchema = z.object({
  /** Its name on the ACS. */
  file: label,
  /** What the modem reports once it is installed. */
  version: label,
  models: z.array(label).min(1).max(50),
  fromVersions: z.array(label).min(1).max(50),
  notes: z.string().max(2000).nullable().default(null),
});
export type FirmwareImage = z.infer<typeof firmwareImageSchema>;

export const firmwareOfferSchema = firmwareImageSchema.pick({ version: true, notes: true });
export type FirmwareOffer = z.infer<typeof firmwareOfferSchema>;

/** Versions are free text, so an image fits only the models and versions that it names. */
export function firmwareFits(
  image: FirmwareImage,
  { model, firmware }: { model: string | null; firmware: string | null },
): boolean {
  return (
    model !== null &&
    firmware !== null &&
    firmware !== image.version &&
    image.models.includes(model) &&
    image.fromVersions.includes(firmware)
  );
}
