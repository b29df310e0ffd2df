import * as v from 'valibot';

export type Environment = Record<string, string | undefined>;

export interface MailConfig {
  smtpUrl: string;
  alertEmail: string;
}

export interface AppStoreConfig {
  bundleId: string;
  appAppleId: number;
  rootCertificatePaths: string[];
  apiKey: { path: string; keyId: string; issuerId: string } | null;
}

export interface PlayStoreConfig {
  packageName: string;
  serviceAccountPath: string;
}

export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
  statementTimeoutMs: number;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  trustedProxies: string[];
  mail: MailConfig | null;
  appStore: AppStoreConfig | null;
  playStore: PlayStoreConfig | null;
}

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

const PositiveIntegerSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);
const ListSchema = v.pipe(
  v.string(),
  v.transform((list) => list.split(',').map((item) => item.trim())),
);
const ProxyListSchema = v.pipe(
  ListSchema,
  v.everyItem(
    (proxy) => v.is(v.pipe(v.string(), v.ip()), proxy.replace(/\/\d{1,3}$/, '')),
    'must be a comma-separated list of IP addresses or CIDR ranges',
  ),
);
const DatabaseUrlSchema = v.pipe(
  v.string(),
  v.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
);
const SmtpUrlSchema = v.pipe(
  v.string(),
  v.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
);
const EmailSchema = v.pipe(v.string(), v.rfcEmail('must be one email address'));

/** The error omits the value because a URL can contain a password. */
function readSetting<T>(
  environment: Environment,
  name: string,
  schema: v.GenericSchema<string, T>,
  defaultValue?: T,
): T {
  const value = environment[name];
  if (!value) {
    if (defaultValue === undefined) throw new Error(`${name} is not set. See docs/backend.md.`);
    return defaultValue;
  }
  const result = v.safeParse(schema, value);
  if (!result.success) throw new Error(`${name} ${result.issues[0].message}.`);
  return result.output;
}

/** One setting of a group enables the group, which makes its other settings required. */
function hasAnySetting(environment: Environment, namePattern: RegExp): boolean {
  return Object.entries(environment).some(([name, value]) => value && namePattern.test(name));
}

function readMailConfig(environment: Environment): MailConfig | null {
  if (!hasAnySetting(environment, /^(SMTP_URL|ALERT_EMAIL)$/)) return null;
  return {
    smtpUrl: readSetting(environment, 'SMTP_URL', SmtpUrlSchema),
    alertEmail: readSetting(environment, 'ALERT_EMAIL', EmailSchema),
  };
}

function readAppStoreConfig(environment: Environment): AppStoreConfig | null {
  if (!hasAnySetting(environment, /^APP_STORE_(BUNDLE_ID|APP_ID|ROOT_|API_)/)) return null;
  return {
    bundleId: readSetting(environment, 'APP_STORE_BUNDLE_ID', v.string()),
    appAppleId: readSetting(environment, 'APP_STORE_APP_ID', PositiveIntegerSchema),
    rootCertificatePaths: readSetting(environment, 'APP_STORE_ROOT_CERTIFICATE_FILES', ListSchema),
    apiKey: hasAnySetting(environment, /^APP_STORE_API_/)
      ? {
          path: readSetting(environment, 'APP_STORE_API_KEY_FILE', v.string()),
          keyId: readSetting(environment, 'APP_STORE_API_KEY_ID', v.string()),
          issuerId: readSetting(environment, 'APP_STORE_API_ISSUER_ID', v.string()),
        }
      : null,
  };
}

function readPlayStoreConfig(environment: Environment): PlayStoreConfig | null {
  if (!hasAnySetting(environment, /^PLAY_STORE_(PACKAGE_NAME|SERVICE_ACCOUNT_FILE)$/)) return null;
  return {
    packageName: readSetting(environment, 'PLAY_STORE_PACKAGE_NAME', v.string()),
    serviceAccountPath: readSetting(environment, 'PLAY_STORE_SERVICE_ACCOUNT_FILE', v.string()),
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return readSetting(environment, 'DATABASE_URL', DatabaseUrlSchema);
}

export function readServerConfig(environment: Environment): ServerConfig {
  const readInteger = (name: string, defaultValue: number): number =>
    readSetting(environment, name, PositiveIntegerSchema, defaultValue);

  return {
    databaseUrl: readDatabaseUrl(environment),
    databasePoolSize: readInteger('DATABASE_POOL_SIZE', 10),
    statementTimeoutMs: readInteger('STATEMENT_TIMEOUT_MS', 2_000),
    host: readSetting(environment, 'HOST', v.string(), '127.0.0.1'),
    port: readSetting(environment, 'PORT', createIntegerSchema(0, 65_535), 3000),
    rateLimitPerMinute: readInteger('RATE_LIMIT_PER_MINUTE', 120),
    trustedProxies: readSetting(environment, 'TRUSTED_PROXIES', ProxyListSchema, []),
    mail: readMailConfig(environment),
    appStore: readAppStoreConfig(environment),
    playStore: readPlayStoreConfig(environment),
  };
}
