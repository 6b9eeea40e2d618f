import { readFileSync } from 'node:fs';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { keepLastPhoto } from '@/services/photo/last-photo';
import { useProfile } from '@/stores/profile';
import { device } from './mocks/device';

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

const PATIENCE = { timeout: 30_000 };
const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENCE);
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }, PATIENCE));

function launch(initialUrl: string) {
  renderRouter('src/app', { initialUrl });
  // The router's helper fakes the timers, but files, pictures and SQLite take real time.
  jest.useRealTimers();
}

beforeEach(async () => {
  await useProfile.whenRestored;
  useProfile.getState().giveConsent();
});

test('a first run asks for consent, and Agree leads Home', async () => {
  useProfile.setState({ welcomed: false, consentAt: null });
  launch('/');
  await see('What is sent');
  await press('Agree');
  await see('3 of 3 free left');
  expect(useProfile.getState().consentAt).not.toBeNull();
});

test('every route renders', async () => {
  launch('/');
  await see('3 of 3 free left');
  for (const [path, text] of [
    ['/styles', /83 styles/],
    ['/finder', /never looks at/i],
    ['/history', 'No tries yet'],
    ['/eras', /1920s/],
    ['/age/teens', /Teens/],
    ['/collection/fun', 'Surprise me'],
    ['/store', /never renews/i],
    ['/settings', 'Delete all history and photos'],
    ['/about/privacy', /Privacy/],
    ['/no-such-page', 'Nothing here'],
  ] as const) {
    act(() => router.push(path));
    expect(await see(text)).not.toHaveLength(0);
  }
});

test('a try-on runs from a style to its Result, where a hold shows Before', async () => {
  await keepLastPhoto(readFileSync('dev/samples/long-hair-woman.jpg', 'base64'));
  launch('/style/french-bob');
  await press('Try this style');
  await press('Use this photo');
  await see('Make order card');

  const { handlers } = getByGestureTestId('hold');
  act(() => handlers.onStart());
  expect(screen.getByText('Before')).toBeVisible();
  expect(impactAsync).toHaveBeenCalledTimes(1);
  act(() => handlers.onEnd());
  expect(screen.queryByText('Before')).toBeNull();

  await press('Save to photos');
  await press('After only');
  await waitFor(() => expect(device.photoLibrary).toHaveLength(1), PATIENCE);
  expect(device.photoLibrary[0].equals(mockAfter)).toBe(true);

  await press('Compare looks');
  await see('Add a look');
  act(() => router.back());
  await press('Make order card');
  await see('Desired shape');
});

test('an unexpected error shows a way out', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockCrash = true;
  launch('/no-such-page');
  await see('Something went wrong');
  await press('Go to Home');
  expect(await see('3 of 3 free left')).toHaveLength(1);
  mockCrash = false;
  complaints.mockRestore();
});
