import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';
import { Slot } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import PhotoRoute from '@/app/photo';
import { useInterruptedPick } from '@/hooks/use-interrupted-pick';
import { SELFIE } from '../support/drawn-photos';
import { CACHE, device } from './mocks/device';
import { unreleased } from './mocks/expo-image-manipulator';
import { findText, pressButton, renderRoutes, waitUntil } from './support/screen';

const mockStartTryOn = jest.fn();

jest.mock('@/hooks/use-start-try-on', () => ({ useStartTryOn: () => mockStartTryOn }));
jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);

function Layout() {
  useInterruptedPick();
  return <Slot />;
}

function launch(initialUrl = '/photo?style=french-bob') {
  renderRoutes({ _layout: Layout, index: () => null, photo: PhotoRoute }, initialUrl);
}

function selfie() {
  const uri = `${CACHE}/ImagePicker/selfie.jpg`;
  device.files.set(uri, readFileSync(SELFIE));
  return { canceled: false, assets: [{ uri, width: 768, height: 1024 }] };
}

beforeEach(async () => {
  jest.clearAllMocks();
  device.reset();
  await AsyncStorage.clear();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

test('Acceptance 10: Permission denied', async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  launch();
  await pressButton('Choose from library');
  await pressButton('Open Settings');

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a refused camera is explained until it is allowed, and a broken one has its own words', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  picker.launchCameraAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce(new Error('busy'));
  launch();
  for (const heading of ['Camera access is off', 'See it on you', "The camera didn't give us a photo"]) {
    await pressButton('Take a photo');
    expect(await findText(heading)).toBeOnTheScreen();
  }
});

test('a selfie is reframed, coloured and confirmed, and leaves no copy in the cache or in memory', async () => {
  picker.launchCameraAsync.mockResolvedValueOnce(selfie());
  launch();
  for (const button of ['Take a photo', 'Adjust frame', 'Zoom in', 'Done']) await pressButton(button);
  await waitUntil(() => !screen.queryByText('Done'));
  fireEvent.press(screen.getByRole('radio', { name: 'Silver' }));
  await pressButton('Use this photo');
  screen.unmount();

  expect(picker.launchCameraAsync).toHaveBeenCalledWith(expect.objectContaining({ cameraType: 'front' }));
  expect(mockStartTryOn.mock.calls).toMatchObject([
    [{ styleId: 'french-bob', colour: 'silver', photo: { width: 668, height: 890 } }],
  ]);
  await waitUntil(() => device.filesUnder(CACHE).length === 0 && unreleased.size === 0);
});

if (Platform.OS === 'android') {
  test('an app killed behind the camera comes back to the same style with the photo', async () => {
    picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
    launch();
    await pressButton('Take a photo');
    await waitUntil(() => picker.launchCameraAsync.mock.lastCall);
    screen.unmount();

    picker.getPendingResultAsync.mockResolvedValueOnce(selfie());
    launch('/');
    await pressButton('Use this photo');
    expect(mockStartTryOn).toHaveBeenCalledWith(expect.objectContaining({ styleId: 'french-bob' }));
  });
}
