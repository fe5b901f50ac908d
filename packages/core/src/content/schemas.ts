import { z } from 'zod';
import { byLanguage, lineOfText, type Language } from '../text';

type Translated<Text> = z.ZodType<
  Record<Language, Text>,
  { en: Text } & Partial<Record<Language, Text>>
>;

/** Content needs only English, which stands in for each language that it lacks. */
function translated<Text>(text: z.ZodType<Text, Text>): Translated<Text> {
  const given = z.object(byLanguage((language) => (language === 'en' ? text : text.optional())));
  const whole: z.ZodType = z.object(byLanguage(() => text));
  const filled = given.transform((texts): unknown => byLanguage((each) => texts[each] ?? texts.en));
  return filled.pipe(whole) as Translated<Text>;
}

const httpsUrl = z.url({ protocol: /^https$/ }).pipe(lineOfText(2000));

export const contentIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,63}$/, 'must be up to 64 lower-case letters, digits and dashes');

export const guideTopicSchema = z.enum(['internet', 'wifi', 'phone', 'mail', 'tv']);

export const guideDraftSchema = z.object({
  topic: guideTopicSchema,
  title: translated(lineOfText(120)),
  summary: translated(lineOfText(300)),
  steps: translated(z.array(lineOfText(600)).min(1).max(20)),
  /** An address, or the name of the video that comes with the app. */
  video: z
    .union([z.literal('modem-placement'), httpsUrl])
    .nullable()
    .default(null),
});
export const guideSchema = guideDraftSchema.extend({ id: contentIdSchema });
export type Guide = z.infer<typeof guideSchema>;

export const serviceLinkDraftSchema = z.object({
  kind: z.enum(['account', 'bills', 'mobile', 'tv', 'mail', 'other']),
  title: translated(lineOfText(80)),
  description: translated(lineOfText(200)),
  url: httpsUrl,
  /** Lower comes first. */
  position: z.int().min(0).max(1000).default(0),
});
export const serviceLinkSchema = serviceLinkDraftSchema.extend({ id: contentIdSchema });
export type ServiceLink = z.infer<typeof serviceLinkSchema>;

export const shopSchema = z.object({
  id: lineOfText(64),
  name: lineOfText(120),
  address: lineOfText(200),
  city: lineOfText(100),
  postcode: lineOfText(16),
  phone: lineOfText(32).nullable(),
  hours: lineOfText(200).nullable(),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Shop = z.infer<typeof shopSchema>;

export const SHOP_RESULT_LIMIT = 50;
export const SHOP_QUERY_LENGTH = 100;
