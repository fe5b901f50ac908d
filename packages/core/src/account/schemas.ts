import { z } from 'zod';
import { operatorSwitchSchema } from '../modem/settings';

export const accountKindSchema = z.enum(['residential', 'business', 'company']);
export type AccountKind = z.infer<typeof accountKindSchema>;

const accountSchema = z.object({
  id: z.string(),
  kind: accountKindSchema,
  displayName: z.string(),
  lineIds: z.array(z.string()),
  /** Missing from what 0.1.0 stored. */
  contactNumber: z.string().nullish(),
});
export type Account = z.infer<typeof accountSchema>;

export const technologySchema = z.enum(['FTTH', 'FTTC', 'ADSL', 'FWA']);
export type Technology = z.infer<typeof technologySchema>;

export const lanDriverKindSchema = z.enum(['tr064', 'hilink']);
export type LanDriverKind = z.infer<typeof lanDriverKindSchema>;

export const lineSchema = z.object({
  id: z.string(),
  number: z.string(),
  addressLabel: z.string(),
  technology: technologySchema,
  hasTv: z.boolean(),
  hasVoip: z.boolean(),
  planDownKbps: z.number().nullable(),
  planUpKbps: z.number().nullable(),
  /** What the contract guarantees, where it does. */
  minDownKbps: z.number().nullable().default(null),
  minUpKbps: z.number().nullable().default(null),
  /** An IANA name. History's days are this zone's. */
  timeZone: z.string(),
  /** Whether an ACS manages the modem. Without one, only a phone at home can reach it. */
  managed: z.boolean(),
  /** What the operator does not let customers change. Missing from what 0.1.0 stored. */
  featuresOff: z.array(operatorSwitchSchema).optional(),
});
export type Line = z.infer<typeof lineSchema>;

const modemCredentialSchema = z.object({
  /** Null: the driver finds or assumes the modem's usual user. */
  username: z.string().max(128).nullable(),
  password: z.string().min(1).max(128),
});
export type ModemCredential = z.infer<typeof modemCredentialSchema>;

/** What the phone needs to find this line's modem at home and tell it from another. */
export const lanAccessSchema = z.object({
  /** Such as `http://192.168.178.1:49000`. Null: the phone never probes. */
  url: z.string().nullable(),
  /** Null: the modem has no LAN protocol that we speak. */
  driver: lanDriverKindSchema.nullable(),
  credential: modemCredentialSchema.nullable(),
  serial: z.string().nullable(),
  /** The modem's own addresses, its BSSIDs included. */
  macs: z.array(z.string()),
  /** The backend saw this very call come from the line's own address. */
  callerAtHome: z.boolean(),
});
export type LanAccess = z.infer<typeof lanAccessSchema>;

export const usernameSchema = z.string().max(128).trim().toLowerCase().min(1);

/** Text, so that leading zeros stay. Spacing and punctuation are dropped. */
export const phoneNumberSchema = z
  .string()
  .max(32)
  .overwrite((number) => number.replace(/[\s()/-]/g, ''))
  .regex(/^\+?\d{4,20}$/, 'must be a phone number, such as 0255501234 or +390255501234');

/** Random, and kept by the phone. One that has signed in before is not locked out by strangers. */
export const phoneIdSchema = z.string().min(16).max(128);

export const signInSchema = z.object({
  /** `business` also admits company accounts. */
  kind: accountKindSchema,
  username: z.string().trim().min(1).max(128),
  password: z.string().min(1).max(256),
  phoneId: phoneIdSchema.optional(),
});
export type SignIn = z.infer<typeof signInSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  account: accountSchema,
});
export type Session = z.infer<typeof sessionSchema>;
