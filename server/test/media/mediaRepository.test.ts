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

  it('finds a record by its assigned id', async () => {
    const id = randomUUID();
    await media.assignId(record.path, id);

    expect(await media.findById(id)).toEqual({ ...record, id });
  });

  it('does not assign an id that exists', async () => {
    await media.insertRecord({ ...record, id: randomUUID(), path: 'other.m4a' });

    expect(await media.assignId('other.m4a', record.id)).toBe(false);
  });

  it('detaches an expired record from its id and owner', async () => {
    await media.detachIfExpired(record.path, RETAINED_UNTIL);

    expect(await media.findById(record.id)).toBeNull();
    expect(await media.findByPath(record.path)).toMatchObject({ ownerId: null });
  });

  it('does not detach a retained record', async () => {
    expect(await media.detachIfExpired(record.path, '2026-06-01T10:00:00.000Z')).toBe(false);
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
