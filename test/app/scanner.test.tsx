import { AppState, Linking, Modal, PixelRatio, StyleSheet } from 'react-native';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';

import { draftSchema } from '@/domain/draft/draft';
import { createGreyImage } from '@/imaging/image';
import { listScannedPages } from '@/services/scanner/scanned-pages';

import { BLURRED_PHOTO, SHARP_PHOTO, fakeCamera } from './support/fake-camera';
import { writePhotoFile } from './support/fake-image-manipulator';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

jest.mock('expo-camera', () => jest.requireActual('./support/fake-camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/fake-image-manipulator'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

beforeEach(() => {
  Object.assign(fakeCamera, { isGranted: true, photo: SHARP_PHOTO });
});

async function layOutView(testId: string) {
  fireEvent(await screen.findByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: 360, height: 520 } },
  });
}

async function runAccessibilityAction(name: string | RegExp, actionName: string) {
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function readSavedDraft() {
  const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith('drafts/current'));
  return draftSchema.parse(JSON.parse((await AsyncStorage.getItem(key!))!).value);
}

async function readScannedPages() {
  return listScannedPages(await readSavedDraft());
}

/** Opens the scanner, and resolves to the pages once each has its preview. */
async function scanPages(pageCount: number) {
  renderApp('/compose/scan');
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
  // Neither the scanner nor the editor may need the server.
  await act(async () => onlineManager.setOnline(false));
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await pressButton('Take photo');
    await waitFor(async () =>
      expect((await readScannedPages())[pageNumber - 1].source.previewFileId).not.toBeNull(),
    );
  }
  return readScannedPages();
}

describe('camera access', () => {
  test('a denied permission offers to open the settings', async () => {
    fakeCamera.isGranted = false;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderApp('/compose/scan');
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('the camera starts on return from the settings', async () => {
    fakeCamera.isGranted = false;
    const addListener = jest.spyOn(AppState, 'addEventListener');
    renderApp('/compose/scan');
    await screen.findByText('Camera access is off');

    fakeCamera.isGranted = true;
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('a camera that fails to start offers a file', async () => {
    renderApp('/compose/scan');
    fireEvent(await screen.findByTestId('camera'), 'mountError');
    expect(screen.getByRole('button', { name: 'Choose a file instead' })).toBeOnTheScreen();
  });

  test('the torch button turns the torch on', async () => {
    renderApp('/compose/scan');
    fireEvent(await screen.findByTestId('camera'), 'cameraReady');
    await pressButton('Turn the torch on');
    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });
});

describe('capturing', () => {
  test('a capture is saved with the corners of its page', async () => {
    const [{ source }] = await scanPages(1);
    const coordinates = source.adjustment.corners!.flatMap(({ x, y }) => [x, y]);
    expect(coordinates).toEqual(
      [0.1, 0.1, 0.9, 0.1, 0.9, 0.9, 0.1, 0.9].map((value) => expect.closeTo(value, 1.5)),
    );
  });

  test('a capture leaves no temporary file behind', async () => {
    await scanPages(1);
    expect(new Directory(Paths.cache).list().filter(({ uri }) => uri.endsWith('.png'))).toEqual([]);
  });

  test('a blurred capture gets a warning, and its retake replaces it', async () => {
    fakeCamera.photo = BLURRED_PHOTO;
    const [blurredPage] = await scanPages(1);
    await screen.findByText('Page 1 looks blurred.');

    fakeCamera.photo = SHARP_PHOTO;
    await pressButton('Retake');
    await pressButton('Take photo');

    await waitFor(async () =>
      expect(await readScannedPages()).toMatchObject([
        {
          id: blurredPage.id,
          source: {
            file: expect.not.objectContaining(blurredPage.source.file),
            previewFileId: expect.any(String),
          },
        },
      ]),
    );
    expect(screen.queryByText(/looks blurred|Retaking/)).toBeNull();
  });

  test('the strip reorders pages', async () => {
    const [first, second] = await scanPages(2);
    await pressButton('Scanned page 2');
    await pressButton('Move earlier');
    // iOS runs a menu's action once the menu has left the screen.
    act(() => screen.UNSAFE_getAllByType(Modal).forEach(({ props }) => props.onDismiss?.()));
    await waitFor(async () =>
      expect(await readScannedPages()).toMatchObject([{ id: second.id }, { id: first.id }]),
    );
  });

  test('a corner of a turned photo moves in the direction shown', async () => {
    const [{ id, source }] = await scanPages(1);
    act(() => router.push(`/compose/adjust?pageId=${id}`));
    await layOutView('crop-editor');
    await pressButton('Rotate');

    await runAccessibilityAction('Top right corner', 'down');
    await pressButton('Keep page');

    await screen.findByTestId('camera');
    const [{ x, y }] = (await readScannedPages())[0].source.adjustment.corners!;
    expect(x).toBeGreaterThan(source.adjustment.corners![0].x + 0.02);
    expect(y).toBeCloseTo(source.adjustment.corners![0].y);
  });
});

describe('the Page Editor', () => {
  async function openEditor(pageId: string) {
    act(() => router.push(`/compose/edit?pageId=${pageId}`));
    await layOutView('editor-canvas');
  }

  async function addSignatureToScan() {
    const [{ id }] = await scanPages(1);
    await openEditor(id);
    await pressButton('Signature');
    await screen.findByLabelText('Signature drawing area');
    act(() =>
      fireGestureHandler(getByGestureTestId('signature-pen'), [
        { x: 10, y: 10 },
        { x: 60, y: 80 },
        { x: 200, y: 20 },
      ]),
    );
    await pressButton('Place on page');
    await screen.findByRole('button', { name: 'Signature on the page' });
    return id;
  }

  async function saveEdit() {
    await pressButton('Save');
    await screen.findByTestId('camera');
  }

  beforeEach(() => {
    jest
      .mocked(captureRef)
      .mockImplementation(async () => writePhotoFile(createGreyImage({ width: 1, height: 1 })));
  });

  test('the captured view has one device pixel for each column of the fax', async () => {
    await addSignatureToScan();
    const { width } = StyleSheet.flatten(screen.getByTestId('capture-layer').props.style);
    expect(PixelRatio.getPixelSizeForLayoutSize(width)).toBe(1728);
  });

  test('a saved item can be removed later', async () => {
    const pageId = await addSignatureToScan();
    await saveEdit();
    expect((await readSavedDraft()).pages[0].edit?.items).toMatchObject([{ kind: 'signature' }]);

    await openEditor(pageId);
    await runAccessibilityAction('Signature on the page', 'delete');
    await saveEdit();

    expect((await readSavedDraft()).pages[0].edit).toBeNull();
  });

  test('a signature drawn offline is offered again', async () => {
    await addSignatureToScan();
    await pressButton('Signature');
    expect(await screen.findByText('Signature 1')).toBeOnTheScreen();
  });

  test('a failed save is reported and keeps the items', async () => {
    await addSignatureToScan();
    jest.mocked(captureRef).mockRejectedValue(new Error('No space left on device'));
    await pressButton('Save');
    await screen.findByText(/couldn’t be saved/);
    expect(screen.getByRole('button', { name: 'Signature on the page' })).toBeOnTheScreen();
  });

  test('going back with unsaved changes leaves only after confirmation', async () => {
    await addSignatureToScan();
    act(() => router.back());
    await screen.findByText('Discard your changes?');
    expect(screen).toHavePathname('/compose/edit');

    await pressButton('Discard');
    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });
});
