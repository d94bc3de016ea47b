import { expect, it } from 'vitest';
import { BASIC_GEAR } from '@dev/scenarios/sampleGear';
import { createModel, createTimeline } from '@tests/support/solarFixtures';

it('counts overlapping runs of one kind once', () => {
  const model = createModel(BASIC_GEAR, createTimeline(), [
    { kind: 'drive', startMs: 2000, endMs: 4000 },
    { kind: 'drive', startMs: 1000, endMs: 3000 },
  ]);

  expect(model.runs).toEqual([{ kind: 'drive', startMs: 1000, endMs: 4000 }]);
});
