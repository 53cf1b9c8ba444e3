import dotenv from 'dotenv';
import {cleanEnv, host, makeValidator, port, str} from 'envalid';

const MIN_SECRET_LENGTH = 32;

const requiredText = makeValidator(value => {
  if (value.trim() === '') {
    throw new Error('is empty');
  }
  return value;
});

const secret = makeValidator(value => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(`needs at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
});

// envalid's num reads `5.000` as 5, and its url accepts `localhost:13013`.
const wholeNumber = makeValidator(value => {
  if (!/^\d+$/.test(value)) {
    throw new Error(`expected digits only, got ${value}`);
  }
  return Number(value);
});

const baseUrl = makeValidator(value => {
  if (!/^https?:\/\//.test(value) || !URL.canParse(value)) {
    throw new Error('expected an http:// or https:// URL');
  }
  return value.replace(/\/$/, '');
});

const VARIABLES = {
  DATABASE_URL: requiredText(),
  HOST: host(),
  PORT: port(),
  PUBLIC_URL: baseUrl(),
  AUTH_SECRET: secret(),
  UPLOAD_DIRECTORY: requiredText(),
  TRUST_PROXY_HOPS: wholeNumber(),
  SUPPORT_PHONE: requiredText(),
  BANK_NAME: requiredText(),
  BANK_ACCOUNT_NUMBER: requiredText(),
  BANK_ACCOUNT_HOLDER: requiredText(),
  KANNEL_URL: baseUrl(),
  KANNEL_USERNAME: requiredText(),
  KANNEL_PASSWORD: requiredText(),
  SMS_SENDER: requiredText(),
  MIDTRANS_SERVER_KEY: requiredText(),
  MIDTRANS_SIGNATURE_KEY: str({default: ''}),
  MIDTRANS_SNAP_URL: baseUrl({default: 'https://app.midtrans.com'}),
  MIDTRANS_API_URL: baseUrl({default: 'https://api.midtrans.com'}),
  BMKG_BASE_URL: baseUrl({
    default: 'https://dataweb.bmkg.go.id/maritim/fisp/multi-api',
  }),
  SMS_DAILY_LIMIT: wholeNumber({default: 5_000}),
  LOG_LEVEL: str({
    choices: ['debug', 'info', 'warn', 'error', 'silent'],
    default: 'info',
  }),
};

function validateEnvironment(environment, variables) {
  return cleanEnv(environment, variables, {
    reporter: ({errors}) => {
      const problems = Object.entries(errors).map(([name, error]) =>
        environment[name] ? `${name}: ${error.message}` : `${name} is missing`,
      );
      if (problems.length > 0) {
        throw new Error(`invalid configuration: ${problems.join('; ')}`);
      }
    },
  });
}

/** Returns the environment, completed from `server/.env` where that file exists. */
export function loadEnvironment() {
  dotenv.config({path: new URL('../.env', import.meta.url), quiet: true});
  return process.env;
}

/** Returns `DATABASE_URL`, the only variable that the command-line tools need. */
export function readDatabaseUrl(environment) {
  const {DATABASE_URL} = VARIABLES;
  return validateEnvironment(environment, {DATABASE_URL}).DATABASE_URL;
}

/**
 * Returns the production configuration.
 * @throws {Error} Names every missing or invalid variable.
 */
export function readConfig(environment) {
  const env = validateEnvironment(environment, VARIABLES);
  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    authSecret: env.AUTH_SECRET,
    uploadDirectory: env.UPLOAD_DIRECTORY,
    trustProxyHops: env.TRUST_PROXY_HOPS,
    supportPhone: env.SUPPORT_PHONE,
    smsDailyLimit: env.SMS_DAILY_LIMIT,
    logLevel: env.LOG_LEVEL,
    bankAccount: {
      bankName: env.BANK_NAME,
      accountNumber: env.BANK_ACCOUNT_NUMBER,
      accountHolder: env.BANK_ACCOUNT_HOLDER,
    },
    kannel: {
      baseUrl: env.KANNEL_URL,
      username: env.KANNEL_USERNAME,
      password: env.KANNEL_PASSWORD,
      sender: env.SMS_SENDER,
    },
    midtrans: {
      serverKey: env.MIDTRANS_SERVER_KEY,
      signatureKey: env.MIDTRANS_SIGNATURE_KEY || env.MIDTRANS_SERVER_KEY,
      snapUrl: env.MIDTRANS_SNAP_URL,
      apiUrl: env.MIDTRANS_API_URL,
    },
    bmkg: {baseUrl: env.BMKG_BASE_URL},
  };
}
