import {describe, expect, it} from 'vitest';
import {readConfig} from '../../src/config.js';
import {buildEnvironment} from './environment.js';

const readWith = overrides => readConfig(buildEnvironment(overrides));

describe('readConfig', () => {
  it('names every missing variable at once', () => {
    const expectedProblems = Object.keys(buildEnvironment()).map(
      name => `${name} is missing`,
    );

    expect(() => readConfig({})).toThrow(expectedProblems.join('; '));
  });

  it('has defaults for the optional variables', () => {
    expect(readWith()).toMatchObject({
      smsDailyLimit: 5_000,
      logLevel: 'info',
      midtrans: {
        signatureKey: 'server-key',
        snapUrl: 'https://app.midtrans.com',
        apiUrl: 'https://api.midtrans.com',
      },
      bmkg: {baseUrl: 'https://dataweb.bmkg.go.id/maritim/fisp/multi-api'},
    });
  });

  it('prefers MIDTRANS_SIGNATURE_KEY to the server key', () => {
    expect(
      readWith({MIDTRANS_SIGNATURE_KEY: 'signature-key'}).midtrans.signatureKey,
    ).toBe('signature-key');
  });

  it('drops the trailing slash of a URL', () => {
    expect(readWith({PUBLIC_URL: 'https://api.example.com/'}).publicUrl).toBe(
      'https://api.example.com',
    );
  });

  it.each([
    ['BANK_ACCOUNT_NUMBER', ' '],
    ['PORT', '70000'],
    ['KANNEL_URL', 'localhost:13013'],
    ['TRUST_PROXY_HOPS', '-1'],
    ['SMS_DAILY_LIMIT', '5.000'],
    ['LOG_LEVEL', 'verbose'],
  ])('refuses %s=%j', (name, value) => {
    expect(() => readWith({[name]: value})).toThrow(
      `invalid configuration: ${name}:`,
    );
  });

  it('refuses a short AUTH_SECRET without quoting it', () => {
    expect(() => readWith({AUTH_SECRET: 'short-secret'})).toThrow(
      new Error(
        'invalid configuration: AUTH_SECRET: needs at least 32 characters',
      ),
    );
  });
});
