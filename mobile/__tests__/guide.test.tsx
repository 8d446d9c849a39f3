import { MINUTE_MS } from '@goodspoke/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createTestEntry } from '../../test/support/testGuide';
import { createTruncatedImage, uploadTestImage } from '../../test/support/testImages';
import { createTestUser } from '../../test/support/testUsers';
import { waitUntil } from '../../test/support/waitUntil';
import { extractSummary } from '../src/components/guide/markdown';
import { MarkdownText } from '../src/components/guide/MarkdownText';
import { ServicesContext } from '../src/hooks/useServices';
import { downloadGuideEntries, downloadMissingImages } from '../src/sync/downloadGuide';
import { launchSignedInApp } from './support/testApp';

describe('guide synchronisation', () => {
  const api = startApiForEachTest(createFakeApi);
  let app, user, admin, firstEntry, secondEntry;

  beforeEach(async () => {
    ({ app, user } = await launchSignedInApp(api));
    admin = await createTestUser(api, { role: 'admin' });
    firstEntry = await createTestEntry(admin, { imageUrl: await uploadTestImage(admin) });
    secondEntry = await createTestEntry(admin, { imageUrl: await uploadTestImage(admin) });
  });

  function findImage(entry) {
    return app.services.guide.findImageDataUri(entry.imageUrl);
  }

  async function synchronizeUntilImageStored(entry) {
    app.device.resumeEvents.emit();
    await waitUntil(() => findImage(entry));
    await app.device.connectivity.waitUntilIdle();
  }

  function interceptFirstImage(sendResponse) {
    api.switches.interceptRequest = (request, response, next) =>
      request.path === firstEntry.imageUrl ? sendResponse(response) : next();
  }

  test('stores entries and images with no screen mounted, and downloads them once', async () => {
    await synchronizeUntilImageStored(secondEntry);
    expect(await app.services.guide.listEntries()).toEqual([firstEntry, secondEntry]);
    const content = (await admin.get(firstEntry.imageUrl)).body;
    expect(await findImage(firstEntry)).toBe(
      `data:image/jpeg;base64,${content.toString('base64')}`,
    );

    const responses = [];
    api.switches.interceptRequest = (_request, response, next) => {
      responses.push(response);
      next();
    };
    await downloadGuideEntries(app.services, user.id);
    await downloadMissingImages(app.services, jest.fn());
    expect(responses.map((response) => response.statusCode)).toEqual([304]);

    await admin.delete(`/admin/guide/${firstEntry.id}`);
    await downloadGuideEntries(app.services, user.id);
    expect(await app.services.guide.listEntries()).toEqual([secondEntry]);
    expect(await findImage(firstEntry)).toBeNull();
    expect(await findImage(secondEntry)).not.toBeNull();
  });

  test.each([
    ['a Wi-Fi login page', (response) => response.send('<html>Sign in</html>')],
    ['a dropped connection', (response) => response.destroy()],
    [
      'a truncated body',
      async (response) => response.type('jpeg').send(await createTruncatedImage('jpeg')),
    ],
  ])(
    'stores no image from %s, and retries at the next synchronisation',
    async (_name, sendResponse) => {
      interceptFirstImage(sendResponse);
      await synchronizeUntilImageStored(secondEntry);
      expect(await app.services.guide.listMissingImageUrls()).toEqual([firstEntry.imageUrl]);

      api.switches.interceptRequest = null;
      await synchronizeUntilImageStored(firstEntry);
      expect(await app.services.guide.listMissingImageUrls()).toEqual([]);
    },
  );

  test('a stalled image download times out and the next image follows', async () => {
    await new Promise((resolve) => {
      interceptFirstImage(resolve);
      app.device.resumeEvents.emit();
    });
    api.clock.advanceTime(MINUTE_MS);
    await waitUntil(() => findImage(secondEntry));
    expect(await findImage(firstEntry)).toBeNull();
  });
});

describe('Markdown', () => {
  function renderMarkdown(source, openUrl = jest.fn().mockResolvedValue(undefined)) {
    render(
      <ServicesContext value={{ platform: { linkOpener: { openUrl } } }}>
        <MarkdownText source={source} />
      </ServicesContext>,
    );
    return openUrl;
  }

  test('opens only https, mailto and tel links', () => {
    const allowedUrls = ['https://example.org/', 'mailto:a@example.org', 'tel:01983000000'];
    const otherUrls = ['http://example.org', 'sms:123', 'intent://x', '//example.org', '/guide'];
    const openUrl = renderMarkdown(
      [...allowedUrls, ...otherUrls].map((url) => `[link](${url})`).join('\n\n'),
    );
    screen.getAllByRole('link').forEach((link) => fireEvent.press(link));
    expect(openUrl.mock.calls.flat()).toEqual(allowedUrls);
  });

  test('shows the address of a link that no app opens', async () => {
    renderMarkdown('[Call](tel:01983000000)', jest.fn().mockRejectedValue(new Error('no handler')));
    fireEvent.press(screen.getByRole('link'));
    expect(await screen.findByText('01983000000')).toBeOnTheScreen();
  });

  test('renders HTML as text and an image as its alternative text', () => {
    renderMarkdown('<b onclick="x()">Hello</b>\n\n![A heron](https://example.org/heron.png)');
    expect(screen.getByText('<b onclick="x()">Hello</b>')).toBeOnTheScreen();
    expect(screen.getByText('A heron')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  test('extractSummary returns the first paragraph without formatting', () => {
    expect(extractSummary('## Owls\n\n**Barn** owls\n[hunt](https://example.org).\n\nMore')).toBe(
      'Barn owls hunt.',
    );
  });
});
