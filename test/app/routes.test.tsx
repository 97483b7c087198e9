import { Platform } from 'react-native';

import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScreenStackItem } from 'react-native-screens';

import { redirectSystemPath } from '@/app/+native-intent';
import { createDraft } from '@/domain/draft/draft';
import { addSource } from '@/domain/draft/page-changes';
import { type Language, languageSchema } from '@/domain/models/primitives';
import { importDraftFile } from '@/services/drafts/draft-files';
import { INITIAL_ADJUSTMENT } from '@/services/scanner/captures';
import { type Session, createSession } from '@/services/session';
import { deviceValues } from '@/services/storage/key-registry';
import { i18n } from '@/utils/i18n';

import { createReceivedEntry, createSentEntry } from './support/archive-fixtures';
import { FakeArchiveServer } from './support/fake-archive-server';
import { SHARP_PHOTO } from './support/fake-camera';
import { writePhotoFile } from './support/fake-image-manipulator';
import { createFakePageServer } from './support/fake-page-server';
import { createFakeAuth, createFakeServices } from './support/fake-services';
import { renderApp } from './support/render-app';

jest.mock('expo-camera', () => jest.requireActual('./support/fake-camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/fake-image-manipulator'));

/** Each route's file, a URL that opens it, and the key of a text that it shows once loaded. */
const ROUTES = [
  ['(account)/(tabs)/(inbox)/index', '/', 'common.faxNumber.title'],
  ['(account)/(tabs)/archive/index', '/archive', 'archive.direction.any'],
  ['(account)/(tabs)/sent/index', '/sent', 'common.status.delivered'],
  ['(account)/(tabs)/settings', '/settings', 'settings.defaultCountry'],
  ['(account)/compose/adjust', '/compose/adjust?pageId=photo', 'scanner.keep'],
  ['(account)/compose/edit', '/compose/edit?pageId=photo', 'editor.tools.signature'],
  ['(account)/compose/index', '/compose', 'compose.pages.hint'],
  ['(account)/compose/preview', '/compose/preview?pageId=photo', 'compose.preview.rotate'],
  ['(account)/compose/scan', '/compose/scan', 'common.done'],
  ['(account)/compose/text', '/compose/text?pageId=new', 'common.done'],
  ['(account)/fax/[faxId]', '/fax/received', 'viewer.reply'],
  ['(account)/job/[faxId]', '/job/sent', 'job.report'],
  ['(auth)/sign-in', '/sign-in', 'signIn.continueWithGoogle'],
  ['+not-found', '/unknown', 'common.notFound.heading'],
] as const;

async function saveDraftWithPhoto({ values, draftFiles }: Session) {
  const draft = addSource(createDraft('draft'), {
    kind: 'photo',
    id: 'photo',
    isCounted: true,
    file: await importDraftFile(draftFiles, writePhotoFile(SHARP_PHOTO)),
    adjustment: INITIAL_ADJUSTMENT,
    previewFileId: null,
  });
  await values.writeValue('drafts/current', draft);
}

async function openUrl(url: string, language: Language = 'en') {
  await deviceValues.writeValue('appearance', { language, colorScheme: 'system' });
  const auth = url === '/sign-in' ? createFakeAuth(null) : createFakeAuth();
  const services = createFakeServices({ auth });
  if (auth.currentUser) await saveDraftWithPhoto(createSession(services, auth.currentUser.uid));
  const archive = new FakeArchiveServer([createReceivedEntry('received'), createSentEntry('sent')]);
  return renderApp(url, { services, api: { ...createFakePageServer().handlers, ...archive.api } });
}

test('ROUTES lists every route file in app/', () => {
  const routeFiles = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/(_layout|\+native-intent)\./.test(path))
    .map((path) => path.replace(/\.tsx?$/, '').replaceAll('\\', '/'));

  expect(ROUTES.map(([file]) => file).sort()).toEqual(routeFiles.sort());
});

describe.each(languageSchema.options)('in language %s', (language) => {
  const t = i18n.getFixedT(language);

  test.each(ROUTES)('%s renders at %s', async (_file, url, expectedTextKey) => {
    const { getPathname } = await openUrl(url, language);

    expect(await screen.findByText(t(expectedTextKey))).toBeOnTheScreen();
    expect(screen.queryByText(t('common.crash.title'))).toBeNull();
    expect(getPathname()).toBe(url.split('?')[0]);
  });
});

test('the sign-in redirect opens no route', () => {
  expect(redirectSystemPath({ path: 'app.hoopoe.fax:/oauthredirect?code=abc' })).toBeNull();
});

// Android's back gesture belongs to the system.
if (Platform.OS === 'ios') {
  describe('swiping back', () => {
    function getStackScreenProps(routeName: string) {
      return screen
        .UNSAFE_getAllByType(ScreenStackItem)
        .find(({ props }) => props.screenId.startsWith(`${routeName}-`))!.props;
    }

    test('works from the edge alone in the Fax Viewer', async () => {
      await openUrl('/fax/received');
      await screen.findByText('Reply');

      expect(getStackScreenProps('fax/[faxId]')).toMatchObject({
        gestureEnabled: true,
        fullScreenSwipeEnabled: false,
      });
    });

    test('closes Compose only while the Page Editor does not cover it', async () => {
      await openUrl('/compose/edit?pageId=photo');
      await screen.findByText('Signature');
      expect(getStackScreenProps('compose').gestureEnabled).toBe(false);

      await act(async () => router.back());
      expect(getStackScreenProps('compose').gestureEnabled).toBe(true);
    });
  });
}
