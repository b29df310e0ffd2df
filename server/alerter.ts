import { createTransport } from 'nodemailer';
import type { MailConfig } from './config';
import { getErrorCode, type Log } from './log';

const ALERT_INTERVAL_MS = 60 * 60 * 1000;
const SMTP_TIMEOUT_MS = 10_000;

const ALERT_TEXTS = {
  database_unavailable: 'The database is unreachable or fails queries. Lookups get 503.',
  gazetteer_missing: 'The database has no gazetteer. Run `npm run gazetteer:import`.',
  parameter_logging_enabled:
    'PostgreSQL would log coordinates, so lookups get 503. Set log_parameter_max_length to 0.',
  app_store_credentials_rejected:
    'The App Store rejected the API key. Check the APP_STORE_API_* settings.',
  play_store_credentials_rejected:
    'Google Play rejected the service account or package name. Check the PLAY_STORE_* settings.',
};

export type AlertCause = keyof typeof ALERT_TEXTS;

export interface Alerter {
  /** Logs and mails the alert, at most hourly per cause. Returns before the mail is sent. */
  raiseAlert(cause: AlertCause, errorCode: string): void;
  /** Resolves when no mail is in flight. */
  flush(): Promise<void>;
}

async function sendAlertMail(mail: MailConfig, cause: AlertCause, text: string): Promise<void> {
  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mail.alertEmail,
    to: mail.alertEmail,
    subject: `Location Journal backend: ${cause}`,
    text,
  });
}

export function createAlerter(
  mail: MailConfig | null,
  log: Log,
  getNowMs: () => number = Date.now,
): Alerter {
  const lastAlerts = new Map<AlertCause, { raisedAtMs: number; delivery: Promise<void> }>();

  async function deliverAlert(cause: AlertCause, errorCode: string): Promise<void> {
    const text = `${ALERT_TEXTS[cause]} Error code: ${errorCode}.`;
    log('error', text);
    if (!mail) return;
    try {
      await sendAlertMail(mail, cause, text);
    } catch (error) {
      log('error', `The ${cause} alert could not be sent to SMTP_URL (${getErrorCode(error)}).`);
    }
  }

  return {
    raiseAlert(cause, errorCode) {
      const nowMs = getNowMs();
      const lastAlert = lastAlerts.get(cause);
      if (lastAlert && nowMs - lastAlert.raisedAtMs < ALERT_INTERVAL_MS) return;
      lastAlerts.set(cause, { raisedAtMs: nowMs, delivery: deliverAlert(cause, errorCode) });
    },
    async flush() {
      await Promise.all([...lastAlerts.values()].map((alert) => alert.delivery));
    },
  };
}
