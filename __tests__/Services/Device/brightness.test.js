import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import {Platform} from 'react-native';
import {createBrightness} from '../../../src/Services/Device/brightness';

jest.mock('@adrianso/react-native-device-brightness');
jest.useFakeTimers();

let brightness;
let screenLevel;

async function getAppliedLevel() {
  await jest.runAllTimersAsync();
  return screenLevel;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  brightness = createBrightness();
  screenLevel = 0.4;
  getBrightnessLevel.mockImplementation(async () => screenLevel);
  // Like the native module, the stub resolves before the level is applied.
  setBrightnessLevel.mockImplementation(async level => {
    setTimeout(() => {
      screenLevel = level;
    }, 50);
  });
});

it('sets the level to 1', async () => {
  await brightness.maximizeBrightness();

  expect(await getAppliedLevel()).toBe(1);
});

it.each([
  ['ios', 0.4],
  ['android', -1],
])('on %s restores the level to %d', async (platform, expectedLevel) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await brightness.maximizeBrightness();

  await brightness.restoreBrightness();

  expect(await getAppliedLevel()).toBe(expectedLevel);
});

it('ignores a restore without a preceding maximize', async () => {
  await brightness.restoreBrightness();

  expect(await getAppliedLevel()).toBe(0.4);
});

it('keeps the original level when maximized twice', async () => {
  await brightness.maximizeBrightness();
  await jest.runAllTimersAsync();

  await brightness.maximizeBrightness();
  await brightness.restoreBrightness();

  expect(await getAppliedLevel()).toBe(0.4);
});

it('applies calls in order when they are not awaited', async () => {
  brightness.maximizeBrightness();
  brightness.restoreBrightness();
  brightness.maximizeBrightness();

  expect(await getAppliedLevel()).toBe(1);
});

it('keeps the original level when maximized before a restore is applied', async () => {
  await brightness.maximizeBrightness();
  await jest.runAllTimersAsync();
  await brightness.restoreBrightness();

  await brightness.maximizeBrightness();
  await brightness.restoreBrightness();

  expect(await getAppliedLevel()).toBe(0.4);
});

it('restores a level that the user set between two uses', async () => {
  await brightness.maximizeBrightness();
  await brightness.restoreBrightness();
  await jest.advanceTimersByTimeAsync(5000);
  screenLevel = 0.7;

  await brightness.maximizeBrightness();
  await brightness.restoreBrightness();

  expect(await getAppliedLevel()).toBe(0.7);
});

it('leaves the level unchanged when the original cannot be read', async () => {
  getBrightnessLevel.mockRejectedValue(new Error('read failed'));

  await expect(brightness.maximizeBrightness()).rejects.toThrow('read failed');

  expect(await getAppliedLevel()).toBe(0.4);
});
