// Standing warnings that the customer has chosen to live with, such as a weak gadget in the shed.
import { z } from 'zod';
import { lineOfText } from '../text';
import type { Finding, FindingCode } from './verdict';

/** None is the line's or the operator's, so accepting one cannot make a bad line read as fine. */
const acceptableSchema = z.enum([
  'weak-wifi',
  'wifi-interference',
  'wifi-off',
  'weak-backhaul',
  'repeater-offline',
] satisfies FindingCode[]);

export const MAX_ACCEPTED_WARNINGS = 100;

const textSchema = lineOfText(256);

export const warningSchema = z.object({
  code: acceptableSchema,
  /** The device or the repeater. The same warning about another is not accepted with it. */
  subject: z.object({ id: textSchema, name: textSchema.nullable() }).nullable(),
});
export type Warning = z.infer<typeof warningSchema>;

type Topic = { code: FindingCode; subject: { id: string } | null };

export const isSameWarning = (a: Topic, b: Topic): boolean =>
  a.code === b.code && a.subject?.id === b.subject?.id;

export const isAccepted = (topic: Topic, accepted: Warning[] = []): boolean =>
  accepted.some((warning) => isSameWarning(warning, topic));

/** Null for a finding that cannot be accepted. */
export function warningOf(finding: Finding | undefined): Warning | null {
  if (finding?.severity !== 'fault') return null;
  const { code, subject } = finding;
  const name = textSchema.safeParse(subject?.name).data ?? null;
  return warningSchema.safeParse({ code, subject: subject && { ...subject, name } }).data ?? null;
}
