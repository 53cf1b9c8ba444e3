import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Vibration} from 'react-native';
import {navigationRef} from '../../../../src/Navigators/navigationRef';
import {createFakeAdapters} from '../../../support/fakeAdapters';
import {pressButton} from '../../../support/interactions';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {
  advanceTime,
  api,
  getCurrentRoute,
  getRequests,
  user,
} from '../../../support/renderApp';
import {buildScannedTicket} from '../../../support/voyageBuilders';

const CODE = '7KQ4M9XD2H';
const OTHER_CODE = '2222233333';
const FRAME_INTERVAL_MS = 500;

const getScanner = () =>
  screen.getByTestId('scanner', {includeHiddenElements: true});
const getScans = () => getRequests('post', '/checkin').map(({body}) => body);

async function holdCodeInView(code, durationMs = FRAME_INTERVAL_MS) {
  for (
    let elapsedMs = 0;
    elapsedMs < durationMs;
    elapsedMs += FRAME_INTERVAL_MS
  ) {
    await act(async () => getScanner().props.onCodeScanned(code));
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  Vibration.vibrate.mockClear();
  api.onPost('/checkin').reply(200, buildScannedTicket());
});

describe('CheckInScreen', () => {
  it('shows, counts and vibrates for an accepted ticket', async () => {
    await renderOperatorScreen('CheckIn');

    await holdCodeInView(CODE);

    expect(screen.getByText('Checked in · 2 people')).toBeOnTheScreen();
    expect(screen.getByText('Any ticket · 2 checked in')).toBeOnTheScreen();
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['booking_cancelled', 'Booking cancelled'],
    ['already_checked_in', 'Already checked in at 06:15'],
    ['not_valid_today', 'Not valid today'],
    ['voyage_mismatch', 'Ticket for another trip'],
  ])('shows the refusal %s', async (code, expectedText) => {
    const ticket = buildScannedTicket({checkedInAt: '2027-01-09T23:15:00Z'});
    api.onPost('/checkin').reply(409, {code, params: {ticket}});
    await renderOperatorScreen('CheckIn');

    await holdCodeInView(CODE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sends the selected voyageId', async () => {
    await renderOperatorScreen('CheckIn', {voyageId: 'voyage-1'});

    await holdCodeInView(CODE);

    expect(getScans()).toMatchObject([{code: CODE, voyageId: 'voyage-1'}]);
  });

  it('submits a code once while it stays in view', async () => {
    await renderOperatorScreen('CheckIn');

    await holdCodeInView(CODE, 60_000);

    expect(getScans()).toHaveLength(1);
  });

  it('submits each of two codes once while frames alternate between them', async () => {
    await renderOperatorScreen('CheckIn');

    for (const code of [CODE, OTHER_CODE, CODE, OTHER_CODE]) {
      await holdCodeInView(code);
    }

    expect(getScans().map(({code}) => code)).toEqual([CODE, OTHER_CODE]);
  });

  it('uses a new scanId for a code that left the view', async () => {
    await renderOperatorScreen('CheckIn');
    await holdCodeInView(CODE);
    await advanceTime(2_000);

    await holdCodeInView(CODE);

    const [firstScan, secondScan] = getScans();
    expect(secondScan.scanId).not.toBe(firstScan.scanId);
  });

  it('reuses the scanId on Retry after a lost response', async () => {
    api.onPost('/checkin').networkError();
    await renderOperatorScreen('CheckIn');
    await holdCodeInView(CODE);

    await pressButton('Retry');

    const [firstScan, secondScan] = getScans();
    expect(secondScan).toEqual(firstScan);
  });

  it('keeps a typed code that matches no ticket', async () => {
    api.onPost('/checkin').reply(404, {code: 'ticket_not_found', params: {}});
    await renderOperatorScreen('CheckIn');
    await pressButton('Type a ticket code');
    await user.paste(screen.getByLabelText('Ticket code'), CODE);
    await pressButton('Check in');
    await screen.findByText('Ticket not found');

    await pressButton('Type a ticket code');

    expect(screen.getByLabelText('Ticket code')).toHaveDisplayValue(CODE);
  });

  it('opens the manifest of the selected voyage', async () => {
    await renderOperatorScreen('CheckIn', {voyageId: 'voyage-1'});

    await pressButton('Manifest');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Manifest',
      params: {voyageId: 'voyage-1'},
    });
  });

  it('turns the torch on', async () => {
    await renderOperatorScreen('CheckIn');

    await user.press(screen.getByRole('switch', {name: 'Torch'}));

    expect(getScanner()).toHaveProp('isTorchOn', true);
  });

  it('deactivates the camera in the background', async () => {
    await renderOperatorScreen('CheckIn');

    await setAppState('background');

    expect(getScanner()).toHaveProp('isActive', false);
  });

  it('deactivates the camera under another screen', async () => {
    await renderOperatorScreen('CheckIn');

    await act(async () => navigationRef.navigate('Pickups'));

    expect(getScanner()).toHaveProp('isActive', false);
  });

  it('offers the settings instead of the scanner when the camera is denied', async () => {
    const adapters = createFakeAdapters();
    adapters.camera.requestPermission.mockResolvedValue('denied');

    await renderOperatorScreen('CheckIn', undefined, adapters);

    expect(
      screen.getByRole('button', {name: 'Open settings'}),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('scanner')).toBeNull();
  });

  it('says so when the phone has no camera', async () => {
    await renderOperatorScreen('CheckIn');

    fireEvent(getScanner(), 'unavailable');

    expect(screen.getByText('No camera is available')).toBeOnTheScreen();
  });
});
