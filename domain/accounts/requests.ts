import { z } from 'zod';

import { ROLES } from '@/domain/rows';
import { email, id, password, text } from '@/domain/rows/values';

const MAX_STORES_PER_USER = 2000;

/** Any text may be tried as a password; only a new one must meet the rules. */
const triedPassword = z.string().max(1000);

export const credentials = z.object({ email, password: triedPassword });

/** `POST /auth/password`. It ends every session of the user, so the reply is a new `LoginReply`. */
export const passwordChangeRequest = z.object({ currentPassword: triedPassword, newPassword: password });

export const accessFields = z.object({
  role: z.enum(ROLES),
  singleStoreId: id.nullish(),
  storeIds: z.array(id).max(MAX_STORES_PER_USER).nullish(),
});

export const profileFields = accessFields.extend({ name: text(80).optional() });

/** `POST /users`, for managers. */
export const newUserRequest = profileFields.extend({ email, password });

/** `PATCH /users/:id`, for managers. */
export const userChangeRequest = profileFields.extend({ disabled: z.boolean(), password }).partial().strict();

export type Access = z.output<typeof accessFields>;
export type Profile = z.output<typeof profileFields>;
export type PasswordChangeRequest = z.output<typeof passwordChangeRequest>;
export type NewUserRequest = z.output<typeof newUserRequest>;
export type UserChangeRequest = z.output<typeof userChangeRequest>;
