import { judgeLine, readingTimeMs, UNKNOWN_FACTS } from '@modem/core';
import { mapDevice, parseDump } from '@modem/drivers/tr069';
import { describe, expect, test } from 'vitest';
import { capture, captureNames, noCaptures } from '../../../test-support/captures';

describe.skipIf(noCaptures)("a real, working modem's dump", () => {
  test.each(captureNames('dumps').filter((name) => name.endsWith('.csv')))(
    '%s is not blamed on its line or its operator',
    (name) => {
      const { reading } = mapDevice(parseDump(capture(`dumps/${name}`)));
      const planned = { ...UNKNOWN_FACTS, planDownKbps: 100_000, planUpKbps: 20_000 };
      for (const facts of [null, planned]) {
        const { culprit, chain } = judgeLine(reading, facts, readingTimeMs(reading) ?? 0);
        expect(['none', 'repeater', 'wifi']).toContain(culprit);
        expect(chain.find(({ link }) => link === 'line').state).toMatch(/ok|note/);
      }
    },
  );
});
