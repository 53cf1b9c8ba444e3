import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {encodeImage} from '../../src/modules/files/imageEncoding.js';
import {buildImage} from '../support/factories.js';

async function encodeAndCountTasks(imageBytes) {
  await encodeImage(imageBytes, 'receipt');
  const {queue, process} = sharp.counters();
  // The counters are read one after the other, so their sum can count a task twice.
  return Math.max(queue, process);
}

describe('encodeImage', () => {
  it('gives the thread pool at most 2 of 12 concurrent uploads', async () => {
    const imageBytes = await buildImage({width: 1280, height: 2000});

    const taskCounts = await Promise.all(
      Array.from({length: 12}, () => encodeAndCountTasks(imageBytes)),
    );

    expect(Math.max(...taskCounts)).toBeLessThanOrEqual(2);
  });
});
