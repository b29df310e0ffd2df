export interface LicencesFile {
  libraries: { name: string; licence: string; textIndex: number | null }[];
  /** Shared by the libraries that ship the same text. */
  texts: string[];
}

export interface LibraryLicence {
  name: string;
  licence: string;
  /** Null when the package ships no licence file. */
  text: string | null;
}

/** `npm run generate:licences` writes the file. */
export function listLibraryLicences(): LibraryLicence[] {
  const { libraries, texts } = require('./licences.json') as LicencesFile;
  return libraries.map(({ name, licence, textIndex }) => ({
    name,
    licence,
    text: textIndex === null ? null : (texts[textIndex] ?? null),
  }));
}
