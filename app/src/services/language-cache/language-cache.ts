/**
 * A copy of the chosen language that is read synchronously, so that the first screen has it before
 * the database is open. The database holds the choice itself, so neither method throws.
 */
export interface LanguageCache {
  /** Empty if nothing has been written, or it can't be read. */
  read(): string;
  write(language: string): void;
}
