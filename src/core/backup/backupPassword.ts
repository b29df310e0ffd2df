export const MIN_PASSWORD_LENGTH = 8;

/** The password is typed twice, because a backup with a mistyped one can never be opened. */
export function findPasswordProblem(
  password: string,
  repeatedPassword: string,
): 'too_short' | 'mismatch' | null {
  if (password.length < MIN_PASSWORD_LENGTH) return 'too_short';
  return password === repeatedPassword ? null : 'mismatch';
}

/** Keyboards differ in how they compose accented letters, and a zip password is bytes. */
export function normalizePassword(password: string | null): string | null {
  return password?.normalize('NFC') ?? null;
}
