import { readDatabaseUrl } from './config';
import { replaceGazetteer } from './gazetteer/replaceGazetteer';
import { getErrorMessage } from './log';

async function runImport(): Promise<void> {
  const rowCounts = await replaceGazetteer(
    readDatabaseUrl(process.env),
    process.argv.slice(2),
    console.log,
  );
  const summary = Object.entries(rowCounts).map(([table, rowCount]) => `${table} ${rowCount}`);
  console.log(`The gazetteer is live. Row counts: ${summary.join(', ')}.`);
}

runImport().catch((error: unknown) => {
  console.error(`The import failed: ${getErrorMessage(error)}`);
  process.exitCode = 1;
});
