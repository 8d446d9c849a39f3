export async function createTestEntry(admin, fields = {}) {
  const input = { section: 'route', title: 'Ferries', body: 'Bikes travel free.', ...fields };
  return (await admin.post('/admin/guide', input).expect(201)).body;
}
