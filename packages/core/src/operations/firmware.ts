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

/**
 * The update that a modem can take: the one `listed` in the operator's catalogue, or else the version
 * that it has `found` by itself. Undefined stands for no word, from either of them and in the answer.
 */
export function firmwareOnOffer(
  installed: string | null | undefined,
  listed: FirmwareOffer | null | undefined,
  found: string | null | undefined,
): FirmwareOffer | null | undefined {
  if (listed && listed.version !== installed) return listed;
  if (found && found !== installed) return { version: found, notes: null };
  return listed === undefined && found === undefined ? undefined : null;
}
