import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

describeContract('/me', (api) => {
  test('PUT changes only the given profile fields', async () => {
    const user = await createTestUser(api, { weightKg: 70 });
    await user
      .put('/me', {
        email: 'Prizes@Example.org',
        units: 'mi',
        role: 'admin',
        authSubject: 'other@example.org',
      })
      .expect(200);
    expect(await user.getJson('/me')).toMatchObject({
      email: 'prizes@example.org',
      units: 'mi',
      role: 'rider',
      authSubject: user.authSubject,
      weightKg: 70,
      displayName: 'Robin',
    });
  });

  test('PUT returns 400 naming the parameter and value', async () => {
    const { body } = await (await createTestUser(api)).put('/me', { weightKg: 7 }).expect(400);
    expect(body.error).toEqual({
      code: 'invalid_input',
      message: expect.stringMatching(/^weightKg 7 .*minimum: 20/),
      userMessage: 'Enter your weight in kilograms, between 20 and 300.',
    });
  });
});
