import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';

import appManifest from '../../../../package.json';
import { colorsByScheme } from '../../../theme';
import licenses from '../licenses.json';
import { openSettingsScreen, pressControl } from './settingsHelpers';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

test('choosing a language translates the screen', async () => {
  await openSettingsScreen();
  await pressControl('button', 'Language: Automatic');
  await pressControl('radio', '日本語');
  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('choosing a theme recolours the screen', async () => {
  await openSettingsScreen();
  await pressControl('button', 'Theme: Automatic');
  await pressControl('radio', 'Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: colorsByScheme.dark.text });
});

test('the voice and autoplay survive a relaunch', async () => {
  const { relaunchApp } = await openSettingsScreen();
  await pressControl('button', 'Voice: Standard');
  await pressControl('radio', /This phone’s voice/);
  await pressControl('switch', 'Play audio automatically');
  await relaunchApp();
  await pressControl('tab', 'My Page');
  await pressControl('button', 'Settings');
  expect(screen.getByRole('button', { name: 'Voice: This phone’s voice' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Play audio automatically' })).not.toBeChecked();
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
  await pressControl('button', 'Industries: Hotels');
  expect(screen.getByRole('button', { name: 'Save 1 industry' })).toBeOnTheScreen();
});

test('a legal page opens in the interface language', async () => {
  await openSettingsScreen();
  await pressControl('link', 'Privacy Policy');
  expect(openURL).toHaveBeenCalledWith('http://localhost/legal/privacy?lang=en');
});

test('a font’s licence can be read', async () => {
  await openSettingsScreen();
  await pressControl('button', 'Licences');
  await pressControl('button', /source-serif-4/);
  expect(screen.getByText(/licensed under the SIL Open Font License/)).toBeOnTheScreen();
});

test('the licences cover every direct dependency', () => {
  const dependencyNames = Object.keys(appManifest.dependencies).filter((name) => !name.startsWith('@genba/'));
  expect(licenses.entries.map((entry) => entry.name)).toEqual(expect.arrayContaining(dependencyNames));
});
