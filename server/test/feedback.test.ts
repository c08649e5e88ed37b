import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { publishPlace, submitPlace } from './support/catalogFixtures.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();

function postFeedback(client, fields = {}) {
  return client
    .post('/feedback')
    .send({ id: randomUUID(), text: 'Most jest zamknięty', ...fields });
}

async function sendFeedback(client, fields = {}) {
  return (await postFeedback(client, fields).expect(201)).body;
}

describe('POST /feedback', () => {
  it("accepts a guest's feedback", async () => {
    expect(await sendFeedback(server.guest)).toMatchObject({
      userId: null,
      placeId: null,
      resolvedAt: null,
    });
  });

  it('records a signed-in sender', async () => {
    const user = await server.createUser();

    expect(await sendFeedback(user)).toMatchObject({ userId: user.profile.id });
  });

  it('names the linked place', async () => {
    const place = await publishPlace(await server.createCurator());

    expect(await sendFeedback(server.guest, { placeId: place.id })).toMatchObject({
      placeName: place.name,
    });
  });

  it('accepts a link to a place that the sender may not see, without its name', async () => {
    const { id: placeId } = await submitPlace(await server.createUser());

    expect(await sendFeedback(server.guest, { placeId })).toMatchObject({
      placeId,
      placeName: null,
    });
  });

  it.each([
    [0, 422],
    [2000, 201],
    [2001, 422],
  ])('answers %i characters with %i', async (length, expectedStatus) => {
    await postFeedback(server.guest, { text: ` ${'ż'.repeat(length)}\n` }).expect(expectedStatus);
  });

  it.each([
    ['guest', () => server.guest],
    ['user', () => server.createUser()],
  ])('answers a repeat by the same %s with the stored record', async (_kind, createClient) => {
    const client = await createClient();
    const feedback = await sendFeedback(client);

    await postFeedback(client, feedback).expect(200, feedback);
  });

  it("refuses the id of another user's feedback", async () => {
    const feedback = await sendFeedback(await server.createUser());

    await postFeedback(await server.createUser(), feedback).expect(409);
  });

  it("does not reveal a guest's text to a guest who sends only the same id", async () => {
    const { id } = await sendFeedback(server.guest);

    await postFeedback(server.guest, { id, text: 'Other text' }).expect(409);
  });
});

describe('feedback review', () => {
  it('lists the newest feedback first', async () => {
    const curator = await server.createCurator();
    const older = await sendFeedback(server.guest);
    server.clock.advance(1000);
    const newer = await sendFeedback(server.guest);

    const response = await curator.get('/feedback').expect(200);

    expect(response.body.items.slice(0, 2)).toEqual([newer, older]);
  });

  it('resolves feedback', async () => {
    const curator = await server.createCurator();
    const { id } = await sendFeedback(server.guest);

    const response = await curator.patch(`/feedback/${id}`).send({ isResolved: true }).expect(200);

    expect(response.body.resolvedAt).toEqual(expect.any(String));
  });

  it('reopens feedback', async () => {
    const curator = await server.createCurator();
    const feedback = await sendFeedback(server.guest);
    await server.services.feedback.setResolved(feedback.id, true);

    await curator
      .patch(`/feedback/${feedback.id}`)
      .send({ isResolved: false })
      .expect(200, feedback);
  });
});
