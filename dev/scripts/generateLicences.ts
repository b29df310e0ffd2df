/** Writes src/features/licences/licences.json from the installed packages. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectLicences } from './collectLicences';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const licences = collectLicences(PROJECT_DIRECTORY);
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'src/features/licences/licences.json'),
  `${JSON.stringify(licences, null, 2)}\n`,
);
console.log(`Wrote the licences of ${licences.libraries.length} libraries.`);
