// Where tests are aimed. Only the operator says so: nothing is contacted by default.
import { z } from 'zod';
import { MAX_TEST_TARGETS, testNameSchema } from './results';

const webUrl = z.url({ protocol: /^https?$/ }).max(512);

const testTargetSchema = z.object({
  name: testNameSchema,
  url: webUrl,
  /** The same service by its IP address. If only this answers, DNS is what failed. */
  addressUrl: webUrl.optional(),
});
export type TestTarget = z.infer<typeof testTargetSchema>;

const folderUrl = webUrl.overwrite((url) => url.replace(/\/$/, ''));

const targetList = z.array(testTargetSchema).max(MAX_TEST_TARGETS).default([]);

export const testSetupSchema = z.object({
  /** Null: phones test against this backend at its usual address, and modems cannot test speed. */
  speedServer: z
    .object({
      /** `backend`: an address of this server. `librespeed`: the folder that holds garbage.php. */
      kind: z.enum(['backend', 'librespeed']),
      url: folderUrl,
      /** Where modems reach the same server, since most take only plain HTTP. Default: `url`. */
      modemUrl: folderUrl.optional(),
    })
    .nullable()
    .default(null),
  /** For the reachability test. */
  services: targetList,
  /** For the browsing test. */
  pages: targetList,
});
export type TestSetup = z.infer<typeof testSetupSchema>;

/** A line uses its area's setup, or else the one with no area. */
export const areaTestSetupsSchema = z
  .array(testSetupSchema.extend({ area: z.string().min(1).max(128).nullable().default(null) }))
  .max(500)
  .refine(
    (setups) => new Set(setups.map(({ area }) => area)).size === setups.length,
    'an area is listed twice',
  );
