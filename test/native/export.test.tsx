import { fireEvent, screen } from 'expo-router/testing-library';
import { requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Image, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import sharp from 'sharp';
import OrderCardRoute from '@/app/order-card';
import * as records from '@/services/records';
import { showToast } from '@/services/toast';
import { device } from './mocks/device';
import { addTryOn } from './support/records';
import { pressButton, renderRoutes, waitUntil } from './support/screen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/toast');

const CARD_PNG = { format: 'png', width: 1080, height: 1350 };

/** Opens the card editor, reports its images as loaded and presses the button named `buttonName`. */
async function exportCard(buttonName: 'Save' | 'Share') {
  renderRoutes({ 'order-card': OrderCardRoute }, '/order-card?generation=first');
  // The preview and the export stage each hold the result and two reference views.
  await waitUntil(() => screen.UNSAFE_queryAllByType(Image).length === 6);
  for (const image of screen.UNSAFE_getAllByType(Image)) fireEvent(image, 'load');
  await pressButton(buttonName);
}

beforeAll(() => addTryOn(records, 'first'));

beforeEach(() => {
  jest.clearAllMocks();
  device.photoLibrary = [];
  device.allowsSaving = true;
});

describe.each([2, 2.625, 3])('at pixel ratio %d', (pixelRatio) => {
  beforeEach(() => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  });

  test('Save adds a 1080×1350 PNG to the photo library', async () => {
    await exportCard('Save');

    const savedPicture = await waitUntil(() => device.photoLibrary[0]);
    expect(await sharp(savedPicture).metadata()).toMatchObject(CARD_PNG);
  });

  test('Share passes a 1080×1350 PNG file to the share sheet', async () => {
    await exportCard('Share');

    const [uri, options] = await waitUntil(() => jest.mocked(shareAsync).mock.lastCall);
    expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png' });
    expect(await sharp(device.files.get(uri)).metadata()).toMatchObject(CARD_PNG);
  });

  test('the capture size is in points on iOS and in pixels on Android', async () => {
    await exportCard('Share');

    await waitUntil(() => jest.mocked(shareAsync).mock.lastCall);
    const divisor = Platform.OS === 'ios' ? pixelRatio : 1;
    expect(jest.mocked(captureRef).mock.calls[0][1]).toMatchObject({
      width: 1080 / divisor,
      height: 1350 / divisor,
    });
  });
});

test('Save requests write-only access to the photo library', async () => {
  await exportCard('Save');

  await waitUntil(() => jest.mocked(showToast).mock.lastCall);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('Save offers Open Settings when access is denied', async () => {
  device.allowsSaving = false;
  await exportCard('Save');

  await waitUntil(() => jest.mocked(showToast).mock.lastCall);
  expect(jest.mocked(showToast).mock.calls).toMatchObject([
    [{ kind: 'error', action: { label: 'Open Settings' } }],
  ]);
});
