import { readFileSync } from 'node:fs';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { act, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { keepLastPhoto } from '@/services/photo/last-photo';
import * as records from '@/services/records';
import { useProfile } from '@/stores/profile';
import { useTryOn } from '@/stores/try-on';
import { device } from './mocks/device';
import { addTryOn, plainJpeg, storedFile } from './support/records';
import { findText, pressButton, renderRoutes, waitUntil } from './support/screen';

const mockAfter = readFileSync('dev/samples/bob-woman.jpg');
const mockQuota = {
  monthKey: '2026-01',
  freeUsed: 0,
  plusUsed: 0,
  packCredits: 0,
  plusActive: false,
  plusExpiresAt: null,
  resetsAt: '2026-01-31T15:00:00.000Z',
};
let mockCrash = false;

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}), ImpactFeedbackStyle: {} }));
jest.mock('expo-keep-awake');
jest.mock('@/config/settings', () => ({ BACKEND_SETTINGS: { url: 'set', anonKey: 'set' } }));
jest.mock('@/services/network', () => ({
  isOnline: async () => true,
  onReconnect: () => () => {},
  watchConnection: () => () => {},
}));
jest.mock('@/services/backend', () => ({
  loadBackend: async () => ({
    anonId: async () => 'anonymous-id',
    flags: async () => ({ generationEnabled: true }),
    quota: async () => mockQuota,
    activity: async () => [],
    generate: async () => ({
      image: mockAfter.toString('base64'),
      imageType: 'image/jpeg',
      creditSource: 'free',
      quota: mockQuota,
    }),
  }),
}));
jest.mock('@/components/shell/not-found', () => {
  const { NotFound } = jest.requireActual('@/components/shell/not-found');
  return {
    NotFound() {
      if (mockCrash) throw new Error('A fault in a screen');
      return NotFound();
    },
  };
});

const launchApp = (initialUrl: string) => renderRoutes('src/app', initialUrl);

beforeAll(() => addTryOn(records, 'stored'));

beforeEach(async () => {
  mockCrash = false;
  await useProfile.whenRestored;
  useProfile.getState().giveConsent();
});

test('a first run asks for consent, and Agree leads Home', async () => {
  useProfile.setState({ welcomed: false, consentAt: null });
  launchApp('/');
  await pressButton('Agree');

  expect(await findText('3 of 3 free left')).toBeOnTheScreen();
  expect(useProfile.getState().consentAt).not.toBeNull();
});

test.each([
  ['/styles', /83 styles/],
  ['/finder', /never looks at/i],
  ['/history', 'French bob'],
  ['/eras', /1920s/],
  ['/age/teens', /Teens/],
  ['/collection/fun', 'Surprise me'],
  ['/compare?ids=stored', 'Add a look'],
  ['/order-card?generation=stored', 'Desired shape'],
  ['/store', /never renews/i],
  ['/settings', 'Delete all history and photos'],
  ['/about/privacy', /Privacy/],
  ['/no-such-page', 'Nothing here'],
])('%s renders', async (route, expectedText) => {
  launchApp(route);
  expect(await findText(expectedText)).toBeOnTheScreen();
});

test('a try-on runs from a style to its Result', async () => {
  await keepLastPhoto(readFileSync('dev/samples/long-hair-woman.jpg', 'base64'));
  launchApp('/style/wolf-cut');
  await pressButton('Try this style');
  await pressButton('Use this photo');
  await findText('Make order card');

  const [generation] = await records.listGenerations(1);
  expect(generation.styleId).toBe('wolf-cut');
  expect(storedFile(generation.afterPath).equals(mockAfter)).toBe(true);
});

test('the screen stays awake while a try-on is running', async () => {
  const order = { styleId: 'afro', colour: 'keep', photo: await plainJpeg('grey') };
  useTryOn.setState({ attempt: { id: 'running', order, phase: 'working', stage: 'styling', sent: 1 } });
  jest.mocked(useKeepAwake).mockClear();
  launchApp('/generating');
  await findText('Styling your hair');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('a long press shows Before, with haptics, until it ends', async () => {
  launchApp('/result?id=stored');
  await findText('Make order card');
  const { handlers } = getByGestureTestId('hold');

  act(() => handlers.onStart());
  expect(screen.getByText('Before')).toBeVisible();
  expect(impactAsync).toHaveBeenCalledTimes(1);

  act(() => handlers.onEnd());
  expect(screen.queryByText('Before')).toBeNull();
});

test('Save adds the After picture to the photo library unchanged', async () => {
  launchApp('/result?id=stored');
  await pressButton('Save to photos');
  await pressButton('After only');

  const savedPicture = await waitUntil(() => device.photoLibrary[0]);
  expect(savedPicture.equals(storedFile('history/after-stored.jpg'))).toBe(true);
});

test('a render error shows a screen that leads back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockCrash = true;
  launchApp('/no-such-page');
  await findText('Something went wrong');
  await pressButton('Go to Home');

  expect(await findText('3 of 3 free left')).toBeOnTheScreen();
  consoleError.mockRestore();
});
