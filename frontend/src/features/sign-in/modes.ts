import { joinSchema, loginSchema, signUpSchema } from '@truckload/core/sync';
import { z } from 'zod';

import { createCompany, joinCompany, signIn } from '@/stores/session';

/** The modes share one form, so that the e-mail stays when the mode changes. */
const everyField = z.object({
  email: z.string(),
  password: z.string(),
  companyName: z.string(),
  code: z.string(),
});
export type SignInValues = z.infer<typeof everyField>;

export type ModeName = 'sign-in' | 'create' | 'join';

interface Mode {
  title: string;
  help: string;
  action: string;
  schema: z.ZodType<SignInValues, SignInValues>;
  submit: (values: SignInValues) => Promise<void>;
}

export const MODES: Record<ModeName, Mode> = {
  'sign-in': {
    title: 'Sign in',
    help: 'You need a connection only this once. After that, planning works with no signal.',
    action: 'Sign in',
    schema: everyField.extend(loginSchema.shape),
    submit: ({ email, password }) => signIn({ email, password }),
  },
  create: {
    title: 'Create company',
    help: 'One free login covers your whole company. You will be its admin, and can invite the others.',
    action: 'Create company',
    schema: everyField.extend(signUpSchema.shape),
    submit: ({ email, password, companyName }) => createCompany({ email, password, companyName }),
  },
  join: {
    title: 'Join with a code',
    help: 'Your admin makes the code in Setup, to invite you or to reset your password.',
    action: 'Join',
    schema: everyField.extend(joinSchema.shape),
    submit: ({ email, password, code }) => joinCompany({ email, password, code }),
  },
};
