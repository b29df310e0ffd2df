import { createAlerter } from './alerter';
import { startSmtpInbox, type SmtpInbox } from './testing/smtpInbox';

const HOUR_MS = 3_600_000;
const alertEmail = 'operator@example.org';

let inbox: SmtpInbox;

beforeEach(async () => {
  inbox = await startSmtpInbox();
});
afterEach(() => inbox.stop());

async function raiseAlertsAt(timesMs: number[]) {
  let nowMs = 0;
  const alerter = createAlerter({ smtpUrl: inbox.url, alertEmail }, jest.fn(), () => nowMs);
  for (nowMs of timesMs) {
    alerter.raiseAlert('database_unavailable', 'ECONNREFUSED');
    await alerter.flush();
  }
}

test('an alert is mailed to ALERT_EMAIL with its error code', async () => {
  await raiseAlertsAt([0]);

  expect(inbox.messages).toEqual([
    { recipients: [alertEmail], source: expect.stringContaining('ECONNREFUSED') },
  ]);
});

test('a cause is not mailed again within an hour', async () => {
  await raiseAlertsAt([0, HOUR_MS - 1]);

  expect(inbox.messages).toHaveLength(1);
});

test('a cause is mailed again after an hour', async () => {
  await raiseAlertsAt([0, HOUR_MS]);

  expect(inbox.messages).toHaveLength(2);
});

test('each cause has its own hourly limit', async () => {
  const alerter = createAlerter({ smtpUrl: inbox.url, alertEmail }, jest.fn());

  alerter.raiseAlert('database_unavailable', 'ECONNREFUSED');
  alerter.raiseAlert('play_store_credentials_rejected', 'HTTP 401');
  await alerter.flush();

  expect(inbox.messages).toHaveLength(2);
});

test('without mail settings an alert is logged', () => {
  const log = jest.fn();

  createAlerter(null, log).raiseAlert('database_unavailable', 'ECONNREFUSED');

  expect(log).toHaveBeenCalledWith('error', expect.stringContaining('database is unreachable'));
});

test('an unreachable mail server is logged', async () => {
  const log = jest.fn();
  const alerter = createAlerter({ smtpUrl: inbox.url, alertEmail }, log);
  await inbox.stop();

  alerter.raiseAlert('database_unavailable', 'ECONNREFUSED');
  await alerter.flush();

  expect(log).toHaveBeenLastCalledWith('error', expect.stringContaining('could not be sent'));
});
