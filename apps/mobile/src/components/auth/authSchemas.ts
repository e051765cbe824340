import * as v from 'valibot';

import type { resources } from '../../i18n/i18n';

export type AuthErrorKey = keyof typeof resources.en.auth.errors;

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** Issue messages are keys under `errors` in the `auth` namespace. */
function checkText(isValid: (text: string) => boolean, errorKey: AuthErrorKey) {
  return v.check(isValid, errorKey);
}

/** A Japanese keyboard can type full-width letters and digits. */
const halfWidthText = v.pipe(v.string(), v.normalize('NFKC'), v.trim());

/** The server has the exact rules for an address, and its refusal gets the same message. */
const email = v.pipe(
  halfWidthText,
  checkText((text) => /^\S+@\S+\.\S+$/.test(text), 'emailInvalid'),
);

const withinMaxLength = checkText((text) => [...text].length <= MAX_PASSWORD_LENGTH, 'passwordTooLong');
const newPassword = v.pipe(
  v.string(),
  checkText((text) => [...text].length >= MIN_PASSWORD_LENGTH, 'passwordTooShort'),
  withinMaxLength,
);

export const signInSchema = v.object({
  email,
  password: v.pipe(
    v.string(),
    checkText((text) => text !== '', 'passwordRequired'),
    withinMaxLength,
  ),
});
export const signUpSchema = v.object({ email, password: newPassword });
export const resetRequestSchema = v.object({ email });
export const resetConfirmationSchema = v.object({
  code: v.pipe(
    halfWidthText,
    checkText((text) => /^\d{6}$/.test(text), 'codeInvalid'),
  ),
  password: newPassword,
});
