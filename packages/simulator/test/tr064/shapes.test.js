// The simulator may leave things out, but it may not invent any: it is held against real boxes.
import { bodyText } from '@modem/drivers';
import { fttcHome, ftthHome } from '@modem/simulator';
import { XMLParser } from 'fast-xml-parser';
import { describe, expect, test } from 'vitest';
import { capture, captureNames, noCaptures } from '../../../../test-support/captures.js';
import { setUp } from './support.js';

const parser = new XMLParser({ isArray: (name) => ['action', 'argument'].includes(name) });

function actionsOf(scpd) {
  const names = ({ argumentList }, wanted) =>
    (argumentList?.argument ?? [])
      .filter(({ direction }) => direction === wanted)
      .map(({ name }) => name);
  return Object.fromEntries(
    parser
      .parse(scpd)
      .scpd.actionList.action.map((action) => [
        action.name,
        { inputs: names(action, 'in'), outputs: names(action, 'out') },
      ]),
  );
}

const servicesOf = (description) =>
  description.match(/<service>.*?<\/service>/gs).map((xml) => parser.parse(xml).service);

function serverOf(spec) {
  const { lan } = setUp(spec);
  return async (path) => bodyText(await lan.http({ method: 'GET', url: lan.url + path }));
}

describe.skipIf(noCaptures)('the TR-064 face', () => {
  test('lists its services as a real 7530 does', async () => {
    const real = servicesOf(capture('tr064/desc/7530-8.02.tr64desc.xml'));
    for (const service of servicesOf(await serverOf(fttcHome())('/tr64desc.xml'))) {
      expect(real).toContainEqual(service);
    }
  });

  test("gives its actions a real 7530's arguments", async () => {
    const get = serverOf(fttcHome());
    const served = servicesOf(await get('/tr64desc.xml')).map(({ SCPDURL }) => SCPDURL.slice(1));
    const files = captureNames('tr064/scpd/7530-8.02').filter((file) => served.includes(file));
    expect(files).toHaveLength(12);
    for (const file of files) {
      const real = actionsOf(capture(`tr064/scpd/7530-8.02/${file}`));
      for (const [name, { inputs, outputs }] of Object.entries(actionsOf(await get(`/${file}`)))) {
        expect(real[name], name).toEqual({ inputs, outputs: expect.arrayContaining(outputs) });
      }
    }
  });

  test('names its UPnP services as a real 7590 does', async () => {
    const real = servicesOf(capture('tr064/desc/7590-7.10.igddesc.xml'));
    for (const { serviceId } of servicesOf(await serverOf(fttcHome())('/igddesc.xml'))) {
      expect(real.map((service) => service.serviceId)).toContain(serviceId);
    }
  });

  test.each(['hosts', 'wlanconfig', 'wandslifconfig', 'wancommonifconfig', 'deviceinfo'])(
    'declares the switches and numbers of %s as a real 7530 does',
    async (name) => {
      const kindsIn = (scpd) => {
        const { actionList, serviceStateTable } = parser.parse(scpd).scpd;
        const typeOf = (variable) =>
          serviceStateTable.stateVariable.find((one) => one.name === variable).dataType;
        const all = actionList.action.flatMap(({ argumentList }) => argumentList?.argument ?? []);
        return Object.fromEntries(
          all.map((one) => [
            one.name,
            typeOf(one.relatedStateVariable).replace(/^u?i\d$/, 'number'),
          ]),
        );
      };
      const served = kindsIn(await serverOf(fttcHome())(`/${name}SCPD.xml`));
      expect(kindsIn(capture(`tr064/scpd/7530-8.02/${name}SCPD.xml`))).toMatchObject(served);
    },
  );

  test.each(['5690-pro-8.25', '5530-fiber-8.20'])(
    'reports only line values that a real %s has',
    async (model) => {
      const get = serverOf(ftthHome());
      const real = JSON.parse(capture(`tr064/actions/${model}.json`));
      const services = servicesOf((await get('/tr64desc.xml')) + (await get('/igddesc.xml')));
      for (const { serviceType, SCPDURL } of services.filter(({ serviceType }) =>
        /WAN(?!DSL)/.test(serviceType),
      )) {
        for (const [name, { inputs, outputs }] of Object.entries(actionsOf(await get(SCPDURL)))) {
          // The captures list only what can be asked with no argument.
          if (inputs.length > 0 || outputs.length === 0) continue;
          const variables = outputs.map((output) => output.replace(/^New/, ''));
          expect(real[serviceType][name], name).toEqual(expect.arrayContaining(variables));
        }
      }
    },
  );
});
