import { setTimeout } from 'node:timers';
import { readServerConfig } from './config';
import { getErrorMessage, logToStdout } from './log';
import { createVerifiers, startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function runServer(): Promise<void> {
  // The listeners stay registered: npm and the terminal can each deliver the same signal.
  const shutdownRequest = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const config = readServerConfig(process.env);
  const server = await startServer(config, createVerifiers(config), logToStdout);

  await shutdownRequest;
  logToStdout('info', 'Shutting down.');
  setTimeout(() => {
    logToStdout('error', `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms.`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
}

runServer().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
