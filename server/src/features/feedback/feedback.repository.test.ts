import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  describeRepositoryContract,
  insertProfile,
} from '../../../test/support/repositoryContract.ts';

describeRepositoryContract('FeedbackRepository', (repositories) => {
  async function insertFeedback(fields = {}) {
    const feedback = {
      id: randomUUID(),
      userId: null,
      text: 'Ścieżka jest zamknięta',
      placeId: randomUUID(),
      placeName: 'Tyniec',
      createdAt: '2027-05-01T08:00:00.123Z',
      resolvedAt: null,
      ...fields,
    };
    expect(await repositories.feedback.insertFeedback(feedback)).toBeNull();
    return feedback;
  }

  it('returns the stored record when its id is inserted again', async () => {
    const feedback = await insertFeedback();

    expect(await repositories.feedback.insertFeedback({ ...feedback, text: 'Other' })).toEqual(
      feedback,
    );
  });

  it('lists newest first, from after the cursor up to the limit', async () => {
    const [, second, third, fourth] = await Promise.all(
      [1, 2, 3, 4].map((day) => insertFeedback({ createdAt: `2020-01-0${day}T00:00:00.000Z` })),
    );

    const rows = await repositories.feedback.listFeedback(
      { timestamp: fourth.createdAt, id: fourth.id },
      2,
    );

    expect(rows).toEqual([third, second]);
  });

  it('sets resolvedAt', async () => {
    const feedback = await insertFeedback();
    const resolvedAt = '2027-05-02T08:00:00.000Z';

    expect(await repositories.feedback.setResolvedAt(feedback.id, resolvedAt)).toEqual({
      ...feedback,
      resolvedAt,
    });
  });

  it('returns null when resolving an unknown id', async () => {
    expect(await repositories.feedback.setResolvedAt(randomUUID(), null)).toBeNull();
  });

  it("deletes only the given user's feedback", async () => {
    const { id: userId } = await insertProfile(repositories);
    const [own, other] = [await insertFeedback({ userId }), await insertFeedback()];

    await repositories.feedback.deleteFeedbackByUser(userId);

    const rows = await repositories.feedback.listFeedback(null, 100);
    expect(rows).toContainEqual(other);
    expect(rows).not.toContainEqual(own);
  });
});
