import { readDatabaseUrl } from './config';
import { replaceGazetteer } from './gazetteer/replaceGazetteer';
import { getErrorMessage } from './log';

async function runImport(): Promise<void> {
  const rowCounts = await replaceGazetteer(readDatabaseUrl(process.env), process.argv.slice(2), {
    reportProgress: console.log,
  });
  const summary = Object.entries(rowCounts).map(([table, rowCount]) => `${rowCount} ${table}`);
  console.log(`The gazetteer has ${summary.join(', ')}.`);
}

runImport().catch((error: unknown) => {
  console.error(`The import failed: ${getErrorMessage(error)}`);
  process.exitCode = 1;
});
