import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../model';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_LENGTH = 64;
export const MAX_LOGO_MB = 10;
export const MAX_LOGO_BYTES = MAX_LOGO_MB * 1024 * 1024;

// These messages are whole sentences, because a form shows them as they are.
function required(prompt: string, maxLength: number): z.ZodString {
  return z.string(prompt).min(1, prompt).max(maxLength, `Use at most ${maxLength} characters.`);
}

export const emailSchema = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address.')
  .max(MAX_EMAIL_LENGTH, 'That e-mail address is too long.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address like name@example.com.');

const password = required('Enter your password.', MAX_PASSWORD_LENGTH);
const newPassword = required('Choose a password.', MAX_PASSWORD_LENGTH).min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const companyName = z
  .string('Enter the company name.')
  .trim()
  .min(1, 'Enter the company name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
  .refine((name) => [...name].every((letter) => letter >= ' '), 'Use one line of plain text.');

const memberId = z.string('Name a member.').regex(/^[\w-]{1,64}$/, 'That is not the id of a member.');

export const signUpSchema = z.object({ email: emailSchema, password: newPassword, companyName });
export const loginSchema = z.object({ email: emailSchema, password });
export const joinSchema = z.object({
  email: emailSchema,
  code: required('Enter the code from your admin.', MAX_CODE_LENGTH),
  password: newPassword,
});
export const changePasswordSchema = z.object({ currentPassword: password, newPassword });
export const deleteAccountSchema = z.object({ password });
export const renameCompanySchema = z.object({ name: companyName });
export const inviteSchema = z.object({ email: emailSchema });
/** Names a member: the body of a handover, and the path of a removal. */
export const memberRefSchema = z.object({ id: memberId });

export type SignUpRequest = z.infer<typeof signUpSchema>;
export type LoginRequest = z.infer<typeof loginSchema>;
export type JoinRequest = z.infer<typeof joinSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;

/** The status of a write that the server has no room for. */
export const DISK_FULL_STATUS = 507;

const formerCompanySchema = z.object({ companyId: z.string(), companyName: z.string() });
export type FormerCompany = z.infer<typeof formerCompanySchema>;
/** The companies that removed a member with this e-mail and password. Their jobs may still be on the device. */
const removedFrom = z.array(formerCompanySchema).optional();

/** Every refusal. `field` names the part of the request at fault, where there is one. */
export const errorReplySchema = z.object({ message: z.string(), field: z.string().optional(), removedFrom });

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A path on the API, which needs the token. It changes whenever the picture does. */
  logoUrl: z.string().startsWith('/company/logo').nullable(),
  createdAt: z.iso.datetime(),
});
export type Company = z.infer<typeof companySchema>;

const memberSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  email: z.string(),
  isAdmin: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** Whose a token is. */
export const identitySchema = z.object({ company: companySchema, member: memberSchema });
export type Identity = z.infer<typeof identitySchema>;

export const sessionSchema = z.object({ token: z.string().min(1), ...identitySchema.shape, removedFrom });
export type Session = z.infer<typeof sessionSchema>;

const invitationSchema = z.object({ id: z.string(), email: z.string(), expiresAt: z.iso.datetime() });
export type Invitation = z.infer<typeof invitationSchema>;

/** The only reply that holds the code. It resets the password where the e-mail is already a member's. */
export const issuedCodeSchema = invitationSchema.extend({
  kind: z.enum(['invitation', 'reset']),
  code: z.string(),
});
export type IssuedCode = z.infer<typeof issuedCodeSchema>;

export const companyDetailsSchema = companySchema.extend({
  members: z.array(memberSchema),
  /** Those not yet used or expired. Only the admin sees any. */
  invitations: z.array(invitationSchema),
});
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;

export const logoReplySchema = z.object({ logoUrl: companySchema.shape.logoUrl.unwrap() });
