export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
// Catches typing mistakes. The server decides what an address may contain.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export function isEmailAddress(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Accepts a pasted code with spaces or words around it. */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
