import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildSalesReport} from '../../../support/financeBuilders';
import {pressButton} from '../../../support/interactions';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {api, getRequests, user} from '../../../support/renderApp';

function renderReport(overrides) {
  api.onGet('/reports/sales').reply(200, buildSalesReport(overrides));
  return renderOperatorScreen('SalesReport');
}

const getLatestRange = () => getRequests('get', '/reports/sales').at(-1).params;

describe('SalesReportScreen', () => {
  it('requests the range of the selected preset', async () => {
    await renderReport();

    await user.press(screen.getByRole('radio', {name: 'Last month'}));

    expect(getLatestRange()).toEqual({from: '2026-12-01', to: '2026-12-31'});
  });

  it('starts a custom range from the dates on screen', async () => {
    await renderReport();
    await user.press(screen.getByRole('radio', {name: 'Other dates'}));

    await pressButton(/^To:/);
    await user.press(screen.getByLabelText('Thu 7 Jan 2027'));

    expect(getLatestRange()).toEqual({from: '2027-01-04', to: '2027-01-07'});
  });

  it('steps to the figures of the previous day', async () => {
    await renderReport();

    await pressButton('Previous day');

    expect(screen.getByText('Rp155,000')).toBeVisible();
  });

  it('selects the day under a touch', async () => {
    await renderReport();
    const plot = screen.getByTestId('bar-plot', {includeHiddenElements: true});
    fireEvent(plot, 'layout', {nativeEvent: {layout: {width: 300}}});

    fireEvent(plot, 'responderGrant', {nativeEvent: {locationX: 149}});

    expect(screen.getByText('Sat 9 Jan 2027')).toBeVisible();
  });

  it('shows outstanding refunds for a range without payments', async () => {
    await renderReport({
      paymentCount: 0,
      receivedIdr: 0,
      refundsOutstandingIdr: 305_000,
    });

    expect(screen.getByText('No payments on these dates')).toBeVisible();
    expect(
      screen.getByLabelText('Refunds outstanding: Rp305,000'),
    ).toBeVisible();
  });

  it('opens the signed URL of the export', async () => {
    const url = 'https://api.test/exports/sales?signature=abc';
    api.onPost('/reports/sales-export').reply(200, {url});
    await renderReport();

    await pressButton('Export to Excel');

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });
});
