import { afterAll, expect, it } from 'vitest';
import { killUnderLoad } from '../testing/kill-under-load';
import { createScratch } from '../testing/scratch';

const scratch = await createScratch();
afterAll(() => scratch.remove());

it('loses nothing, does nothing twice and leaves nothing pending through five kill -9 under load', async () => {
  const { acknowledged, faults } = await killUnderLoad(scratch.env, 5);
  expect(acknowledged).toBeGreaterThan(75);
  expect(faults).toEqual({
    lost: 0,
    undeleted: 0,
    pending: 0,
    failed: 0,
    withoutOneResult: 0,
    miscounted: 0,
  });
}, 240_000);
