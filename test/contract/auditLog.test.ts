import { AUDIT_LOG_PAGE_SIZE, auditLogPageSchema, toIsoString } from '@goodspoke/core';
import { runAdminTransaction } from '@goodspoke/server/src/services/adminTransaction';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

describeContract('audit log', (api) => {
  test('records who, when and what, and identifies nobody after their account is deleted', async () => {
    const admin = await createTestUser(api, { displayName: 'Morgan', role: 'admin' });
    const reader = await createTestUser(api, { displayName: 'Alex', role: 'admin' });
    const rider = await createTestUser(api, { displayName: 'Robin Rude' });
    const { body: team } = await rider.post('/teams', { name: 'Robin’s Rude Family' });
    api.clock.setTime('2027-06-15T23:30Z');
    const journey = await rider.uploadJourney(4);
    await admin.post(`/admin/journeys/${journey.id}/reject`, { reason: 'Robin, you drove' });
    await admin.put(`/admin/users/${rider.id}`, { displayName: 'Robin R' });
    await admin.put(`/admin/teams/${team.id}`, { name: 'Robin’s Family' });

    const { entries } = auditLogPageSchema.parse(await reader.getJson('/admin/audit-log'));
    expect(entries).toMatchObject([
      { action: 'team_renamed', subjectName: 'Robin’s Family' },
      { action: 'user_renamed', subjectName: 'Robin R', subjectUserId: rider.id },
      {
        action: 'journey_rejected',
        actorName: 'Morgan',
        createdAt: toIsoString(api.clock.getTimeMs()),
        details: { journeyDate: '2027-06-16', trailKm: 4 },
      },
    ]);

    await rider.delete('/me').expect(204);
    await admin.delete('/me').expect(204);
    const { body, text } = await reader.get('/admin/audit-log');
    expect(body.entries).toHaveLength(3);
    for (const value of ['Robin', 'Morgan', rider.id, rider.email, admin.id, journey.id]) {
      expect(text).not.toContain(value);
    }
  });

  test('pages newest first', async () => {
    const admin = await createTestUser(api, { role: 'admin' });
    const titles = Array.from({ length: AUDIT_LOG_PAGE_SIZE + 1 }, (_value, index) => `${index}`);
    await runAdminTransaction(api.dependencies, admin.id, async ({ recordAction }) => {
      for (const title of titles) await recordAction('guide_entry_created', { title });
    });
    const firstPage = await admin.getJson('/admin/audit-log');
    expect(firstPage.entries.map(({ details }) => details.title)).toEqual(
      titles.slice(1).reverse(),
    );
    expect(await admin.getJson(`/admin/audit-log?cursor=${firstPage.nextCursor}`)).toMatchObject({
      entries: [{ details: { title: '0' } }],
      nextCursor: null,
    });
    await admin.get('/admin/audit-log?cursor=invalid').expect(400);
  });
});
