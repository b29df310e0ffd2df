/** The file is at fault, not the phone. The message never holds a value from the file. */
export class InvalidBackupError extends Error {
  override readonly name = 'InvalidBackupError';
}
