import { pressButton, pressControl } from '@genba/dev/testing/controls';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';

import { colorsByScheme } from '../../../theme';
import { openSettingsScreen } from './settingsHelpers';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

test('choosing a language translates the screen', async () => {
  await openSettingsScreen();
  await pressButton('Language: Automatic');
  await pressControl('radio', '日本語');
  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('choosing a theme recolours the screen', async () => {
  await openSettingsScreen();
  await pressButton('Theme: Automatic');
  await pressControl('radio', 'Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: colorsByScheme.dark.text });
});

test('the voice and autoplay survive a relaunch', async () => {
  const { relaunchApp } = await openSettingsScreen();
  await pressButton('Voice: Standard');
  await pressControl('radio', /This phone’s voice/);
  await pressControl('switch', 'Play audio automatically');
  await relaunchApp();
  await pressControl('tab', 'My Page');
  await pressButton('Settings');
  expect(screen.getByRole('button', { name: 'Voice: This phone’s voice' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Play audio automatically' })).not.toBeChecked();
});

test('by default, a press plays a haptic', async () => {
  await openSettingsScreen();
  impactAsync.mockClear();
  await pressControl('switch', 'Play audio automatically');
  expect(impactAsync).toHaveBeenCalled();
});

test('with haptics off, a press plays none', async () => {
  await openSettingsScreen();
  await pressControl('switch', 'Haptic feedback');
  impactAsync.mockClear();
  await pressControl('switch', 'Play audio automatically');
  expect(impactAsync).not.toHaveBeenCalled();
});

test('the industries row opens the Industry Picker', async () => {
  await openSettingsScreen();
  await pressButton('Industries: Hotels');
  expect(screen.getByRole('button', { name: 'Save 1 industry' })).toBeOnTheScreen();
});

test('a legal page opens in the interface language', async () => {
  await openSettingsScreen();
  await pressControl('link', 'Privacy Policy');
  expect(openURL).toHaveBeenCalledWith('http://localhost/legal/privacy?lang=en');
});

test('a font’s licence can be read', async () => {
  await openSettingsScreen();
  await pressButton('Licences');
  await pressButton(/source-serif-4/);
  expect(screen.getByText(/licensed under the SIL Open Font License/)).toBeOnTheScreen();
});
