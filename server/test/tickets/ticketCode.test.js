import {describe, expect, it} from 'vitest';
import {
  generateTicketCode,
  normalizeBase32,
} from '../../src/modules/tickets/ticketCode.js';

describe('generateTicketCode', () => {
  it('returns 10 characters', () => {
    expect(generateTicketCode()).toHaveLength(10);
  });

  it("uses exactly the alphabet of Crockford's Base32", () => {
    const characters = new Set(
      Array.from({length: 500}, generateTicketCode).join(''),
    );

    expect([...characters].sort().join('')).toBe(
      '0123456789ABCDEFGHJKMNPQRSTVWXYZ',
    );
  });
});

describe('normalizeBase32', () => {
  it.each([
    ['7k2m9 xq4tb', '7K2M9XQ4TB'],
    [' 7K2M9-XQ4TB\n', '7K2M9XQ4TB'],
    ['7K2M9–XQ4TB', '7K2M9XQ4TB'],
    ['OoIiLl2345', '0011112345'],
  ])('reads %j as %s', (typedCode, expectedCode) => {
    expect(normalizeBase32(typedCode)).toBe(expectedCode);
  });
});
