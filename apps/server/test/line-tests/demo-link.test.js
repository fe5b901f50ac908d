import { expect, test } from 'vitest';
import { adslHome, createHome, createTestClock, ftthHome } from '@modem/simulator';
import { shapeOf } from '../../src/demo/internet';

test("the demo's phone gets the slower of its line and its Wi-Fi, and nothing on a cut line", () => {
  const [adsl, fibre] = [adslHome(), ftthHome()].map((spec) => createHome(spec, createTestClock()));
  const { capacityDownKbps, capacityUpKbps } = adsl.line();
  expect(shapeOf(adsl)).toMatchObject({ downKbps: capacityDownKbps, upKbps: capacityUpKbps });
  expect(shapeOf(fibre).downKbps).toBeLessThan(fibre.line().capacityDownKbps);
  expect(shapeOf(fibre).upKbps).toBe(fibre.line().capacityUpKbps);

  adsl.setFault('line-cut');
  expect(shapeOf(adsl)).toMatchObject({ downKbps: 0, upKbps: 0 });
});
