import {InvalidRequestError} from '../../lib/errors.js';
import {normalizeIdentifier, requireLine} from '../../lib/text.js';

const ACCOUNT_NUMBER_PATTERN = /^\d{6,20}$/;

/** Validates a bank account as typed and returns the values to store. */
export function parseBankAccount({bankName, accountNumber, accountHolder}) {
  const digits = normalizeIdentifier(accountNumber);
  if (!ACCOUNT_NUMBER_PATTERN.test(digits)) {
    const field = 'bankAccount.accountNumber';
    throw new InvalidRequestError(
      'invalid_account_number',
      `${field} must have 6 to 20 digits`,
      {field},
    );
  }
  return {
    bankName: requireLine(bankName, 'bankAccount.bankName'),
    accountNumber: digits,
    accountHolder: requireLine(accountHolder, 'bankAccount.accountHolder'),
  };
}
