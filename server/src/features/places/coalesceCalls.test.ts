import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { coalesceCalls } from './coalesceCalls.ts';

describe('coalesceCalls', () => {
  it('reads once for calls in the same turn', async () => {
    let readCount = 0;
    const getValue = coalesceCalls(async () => ++readCount);

    expect(await Promise.all([getValue(), getValue()])).toEqual([1, 1]);
  });

  it('does not join a read that has started', async () => {
    const unfinishedRead = new Promise(() => undefined);
    const getValue = coalesceCalls(
      vi.fn().mockReturnValueOnce(unfinishedRead).mockResolvedValue('new'),
    );
    void getValue();
    await waitForNextTurn();

    expect(await getValue()).toBe('new');
  });
});
