import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { describeRepositoryContract, insertProfile } from '../support/repositoryContract.ts';

const RETAINED_UNTIL = '2026-07-01T10:00:00.000Z';

describeRepositoryContract('MediaRepository', (repositories) => {
  let media, record;

  beforeEach(async () => {
    media = repositories.media;
    record = {
      id: randomUUID(),
      path: `${randomUUID()}.m4a`,
      kind: 'audio',
      ownerId: (await insertProfile(repositories)).id,
      audioDurationS: 12,
      retainedUntil: RETAINED_UNTIL,
    };
    await media.insertRecord(record);
  });

  it('finds a record by id', async () => {
    expect(await media.findById(record.id)).toEqual(record);
  });

  it('finds a record by path', async () => {
    expect(await media.findByPath(record.path)).toEqual(record);
  });

  it('refuses an id that exists', async () => {
    expect(await media.insertRecord({ ...record, path: 'other.m4a' })).toBe(false);
  });

  it("lists an owner's paths", async () => {
    expect(await media.listPathsByOwner(record.ownerId, 10)).toEqual([record.path]);
  });

  it('lists a path whose retention has ended', async () => {
    expect(await media.listExpiredPaths(RETAINED_UNTIL, 100)).toContain(record.path);
  });

  it('does not list a path whose retention was extended', async () => {
    await media.updateByPaths([record.path], { retainedUntil: '2026-08-01T10:00:00.000Z' });

    expect(await media.listExpiredPaths(RETAINED_UNTIL, 100)).not.toContain(record.path);
  });

  it('deletes a record', async () => {
    await media.deleteByPath(record.path);

    expect(await media.findById(record.id)).toBeNull();
  });
});
