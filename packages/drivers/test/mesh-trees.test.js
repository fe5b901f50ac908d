import { gradeBackhaul, meshTree } from '@modem/core';
import { mapDevice, parseDump } from '@modem/drivers/tr069';
import { describe, expect, test } from 'vitest';
import { capture, noCaptures } from '../../../test-support/captures.js';
import { scriptedModem, withMesh } from './tr064/support.js';

const outline = ({ children }) =>
  children.map((branch) => {
    const { name, model, online, backhaul } = branch.repeater;
    return [name ?? model, online, backhaul, gradeBackhaul(branch.repeater), outline(branch)];
  });

describe.skipIf(noCaptures)("a real mesh's tree", () => {
  test.each([
    ['schema-7.8.one-repeater', [['device#17', true, 'wifi', 'unknown', []]]],
    ['schema-4.11.wifi-repeater', [['slave1', true, 'wifi', 'unknown', []]]],
    [
      'schema-4.11.two-wired-repeaters',
      [
        ['slave1', true, 'cable', 'good', []],
        ['slave2', true, 'cable', 'good', []],
      ],
    ],
  ])('AVM %s', async (name, expected) => {
    const { driver } = scriptedModem(withMesh(capture(`tr064/mesh/${name}.json`)));
    expect(outline(meshTree(await driver.read(['repeaters'])))).toEqual(expected);
  });

  test('Huawei, with one repeater off and a device behind the other', () => {
    const tree = meshTree(mapDevice(parseDump(capture('dumps/huawei-eg8145x6-mesh.csv'))).reading);
    expect(outline(tree)).toEqual([
      ['K562', true, 'wifi', 'good', []],
      ['WA8021V5', false, null, 'unknown', []],
    ]);
    expect([tree, ...tree.children].map(({ deviceCount }) => deviceCount)).toEqual([1, 1, 0]);
  });
});
