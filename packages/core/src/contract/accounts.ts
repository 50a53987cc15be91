import * as z from 'zod/mini';
import { plainCharacters } from '../calculation/numbers';
import { countryTexts } from '../i18n/countries';
import { sectorTexts } from '../i18n/terms';
import { LOCALES } from '../i18n/text';
import { labelField, nameField, problem, rule } from './fields';

export type Sector = keyof typeof sectorTexts;
export const SECTORS = Object.keys(sectorTexts) as [Sector, ...Sector[]];

export const sectorField = z.enum(SECTORS, problem('required'));
export const localeField = z.enum(LOCALES);
export const countryField = z.string().check(
  z.trim(),
  z.toUpperCase(),
  rule((code: string) => (Object.hasOwn(countryTexts, code) ? null : 'invalid')),
);
export const employeeCountField = z
  .int(problem('employee_count'))
  .check(z.gte(1, problem('employee_count')), z.lte(10_000_000, problem('employee_count')));

const emailField = z
  .string(problem('email_invalid'))
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(254, { ...problem('email_invalid'), abort: true }),
    z.email(problem('email_invalid')),
  );
const passwordField = z
  .string(problem('password_length'))
  .check(z.minLength(8, problem('password_length')), z.maxLength(200, problem('password_length')));

export const loginSchema = z.object({
  email: emailField,
  password: z.string(problem('required')).check(z.minLength(1, problem('required'))),
});
export const signupSchema = z.object({
  email: emailField,
  password: passwordField,
  displayName: z.optional(labelField),
  locale: z.optional(localeField),
});
export const linkRequestSchema = z.object({ email: emailField, locale: z.optional(localeField) });
export const linkRedeemSchema = z.object({ token: nameField });

/** `PATCH /me`. Changing a password that exists needs the current one. */
export const profilePatchSchema = z.partial(
  z.object({ displayName: nameField, locale: localeField, password: passwordField, currentPassword: z.string() }),
);

const organizationFields = z.object({
  name: nameField,
  sector: sectorField,
  employeeCount: employeeCountField,
  country: countryField,
});
export const organizationInputSchema = z.extend(organizationFields, { country: z._default(countryField, 'TH') });
export const organizationPatchSchema = z.partial(organizationFields);

/** No 0, O, 1, I or L. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const inviteCodeField = z.string().check(
  z.overwrite((typed) => plainCharacters(typed).replace(/[\s\u2010-\u2015-]/g, '')),
  z.toUpperCase(),
  z.regex(/^[A-Z\d]{8}$/, problem('invite_code')),
);

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  locale: localeField,
  hasPassword: z.boolean(),
  createdAt: z.string(),
});
export const organizationSchema = z.extend(organizationFields, {
  id: z.string(),
  ownerId: z.string(),
  createdAt: z.string(),
});
const roleField = z.enum(['owner', 'member']);

export const meSchema = z.object({
  user: userSchema,
  organization: z.nullable(organizationSchema),
  role: z.nullable(roleField),
});
export const signInSchema = z.extend(meSchema, { token: z.string() });
/** Says how this server sends mail, and nothing about the address. */
export const linkSentSchema = z.object({ delivery: z.enum(['smtp', 'outbox']) });

export const memberSchema = z.object({
  orgId: z.string(),
  userId: z.string(),
  role: roleField,
  joinedAt: z.string(),
  displayName: z.string(),
  email: z.string(),
});
export const inviteSchema = z.object({
  code: z.string(),
  orgId: z.string(),
  createdBy: z.string(),
  expiresAt: z.string(),
  status: z.enum(['open', 'used', 'revoked']),
});

export type Role = z.infer<typeof roleField>;
export type Signup = z.infer<typeof signupSchema>;
export type LinkRequest = z.infer<typeof linkRequestSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
export type User = z.infer<typeof userSchema>;
export type Organization = z.infer<typeof organizationSchema>;
export type OrganizationInput = z.infer<typeof organizationInputSchema>;
export type Me = z.infer<typeof meSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Invite = z.infer<typeof inviteSchema>;
