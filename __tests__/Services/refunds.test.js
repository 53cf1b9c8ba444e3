import {getRefundStage, isValidAccountNumber} from '../../src/Services/refunds';
import {buildRefund} from '../support/builders';

describe('isValidAccountNumber', () => {
  it.each(['123456', '0123-01-045678-50-9', ' 123.456 7890', '1'.repeat(20)])(
    'accepts "%s"',
    text => {
      expect(isValidAccountNumber(text)).toBe(true);
    },
  );

  it.each(['', '12345', '1'.repeat(21), 'BRI 1234567890'])(
    'rejects "%s"',
    text => {
      expect(isValidAccountNumber(text)).toBe(false);
    },
  );
});

describe('getRefundStage', () => {
  it.each([
    ['needs_account', {status: 'requested', bankAccount: null}],
    ['requested', {status: 'requested', bankAccount: {bankName: 'BRI'}}],
    ['completed', {status: 'completed', bankAccount: null}],
  ])('returns %s for a provider-refused refund with %j', (stage, fields) => {
    const refund = buildRefund({isProviderRefused: true, ...fields});

    expect(getRefundStage(refund)).toBe(stage);
  });
});
