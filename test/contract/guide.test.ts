import { DAY_MS, GUIDE_SECTIONS, guideSchema, MAX_IMAGE_FILE_BYTES } from '@goodspoke/core';
import { installStarterGuide } from '@goodspoke/server/src/services/starterGuide';
import supertest from 'supertest';
import { createTestEntry } from '../support/testGuide';
import { createTruncatedImage, postImage, uploadTestImage } from '../support/testImages';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

describeContract('/guide', (api) => {
  let admin;
  beforeEach(async () => {
    admin = await createTestUser(api, { role: 'admin' });
  });

  async function listTitles(section) {
    const { entries } = await admin.getJson('/guide');
    return entries.filter((entry) => entry.section === section).map((entry) => entry.title);
  }

  async function getImageStatus(imageUrl) {
    return (await supertest(api.baseUrl).get(imageUrl)).status;
  }

  test('creates, moves, reorders and deletes entries, changing the ETag each time', async () => {
    let entityTag = (await admin.get('/guide')).headers.etag;
    async function expectNewEntityTag() {
      const response = await admin.get('/guide').set('If-None-Match', entityTag).expect(200);
      entityTag = response.headers.etag;
      await admin.get('/guide').set('If-None-Match', entityTag).expect(304);
    }

    const first = await createTestEntry(admin, { title: ' First ', body: 'a\r\nb' });
    expect(first).toMatchObject({ title: 'First', body: 'a\nb', imageUrl: null, order: 0 });
    const second = await createTestEntry(admin, { title: 'Second' });
    const third = await createTestEntry(admin, { title: 'Third' });
    const owls = await createTestEntry(admin, { section: 'wildlife', title: 'Owls', order: 7 });
    await expectNewEntityTag();

    await admin
      .put('/admin/guide/order', { section: 'route', entryIds: [owls.id, third.id, first.id] })
      .expect(204);
    expect(await listTitles('route')).toEqual(['Third', 'First', 'Second']);
    await expectNewEntityTag();

    await admin.put(`/admin/guide/${first.id}`, { section: 'route', title: 'Edited', body: 'b' });
    expect(await listTitles('route')).toEqual(['Third', 'Edited', 'Second']);
    await expectNewEntityTag();

    const move = { section: 'wildlife', title: 'Moved', body: 'b' };
    expect((await admin.put(`/admin/guide/${third.id}`, move)).body.order).toBe(8);

    await admin.delete(`/admin/guide/${second.id}`).expect(204);
    await admin.delete(`/admin/guide/${second.id}`).expect(204);
    await admin.put(`/admin/guide/${second.id}`, second).expect(404);
    expect(await listTitles('route')).toEqual(['Edited']);
    await expectNewEntityTag();
  });

  test('a creation repeated with the same id stores one entry', async () => {
    const { id } = await createTestEntry(admin);
    await createTestEntry(admin, { id, title: 'Retried' });
    expect(await listTitles('route')).toEqual(['Retried']);
  });

  test('refuses riders, invalid entries and invalid uploads', async () => {
    const entry = await createTestEntry(admin);
    const rider = await createTestUser(api);
    await rider.post('/admin/guide', entry).expect(403);
    await rider.post('/admin/images').expect(403);
    for (const fields of [
      { title: ' ' },
      { body: 'x'.repeat(20_001) },
      { section: 'food' },
      { imageUrl: 'https://example.org/photo.jpg' },
    ]) {
      await admin.post('/admin/guide', { ...entry, ...fields }).expect(400);
    }
    expect((await rider.getJson('/guide')).entries).toEqual([entry]);

    await admin.post('/admin/images', {}).expect(400, /image_file_missing/);
    await postImage(admin, await createTruncatedImage('jpeg')).expect(400, /image_unreadable/);
    await postImage(admin, Buffer.alloc(MAX_IMAGE_FILE_BYTES + 1)).expect(413, /up to 15 MB/);
  });

  test('deletes detached images at once and abandoned uploads after a week', async () => {
    const sharedUrl = await uploadTestImage(admin);
    const abandonedUrl = await uploadTestImage(admin);
    const first = await createTestEntry(admin, { imageUrl: sharedUrl });
    const second = await createTestEntry(admin, { imageUrl: sharedUrl });
    expect(await getImageStatus(abandonedUrl)).toBe(200);

    api.clock.setTime(api.clock.getTimeMs() + 8 * DAY_MS);
    const replacementUrl = await uploadTestImage(admin);
    expect(await getImageStatus(abandonedUrl)).toBe(404);
    await admin.put(`/admin/guide/${first.id}`, { ...first, imageUrl: abandonedUrl }).expect(409);

    await admin.put(`/admin/guide/${first.id}`, { ...first, imageUrl: replacementUrl }).expect(200);
    await supertest(api.baseUrl).get(sharedUrl).expect(200).expect('Content-Type', 'image/jpeg');
    await admin.put(`/admin/guide/${second.id}`, { ...second, imageUrl: null }).expect(200);
    expect(await getImageStatus(sharedUrl)).toBe(404);
    await admin.delete(`/admin/guide/${first.id}`);
    expect(await getImageStatus(replacementUrl)).toBe(404);
  });

  test('installs the starter guide once, despite concurrent starts and later deletions', async () => {
    await Promise.all([
      installStarterGuide(api.dependencies),
      installStarterGuide(api.dependencies),
    ]);
    const { entries } = guideSchema.parse(await admin.getJson('/guide'));
    for (const section of GUIDE_SECTIONS) expect(await listTitles(section)).toHaveLength(6);
    for (const entry of entries) {
      expect(await getImageStatus(entry.imageUrl)).toBe(200);
      await admin.delete(`/admin/guide/${entry.id}`);
    }
    await installStarterGuide(api.dependencies);
    expect((await admin.getJson('/guide')).entries).toEqual([]);
  });
});
