// A process that runs one demo after another. Its code and its database stay warm, so each demo
// costs a fraction of what `modemctl demo` does.
import { createLiveClock } from '@modem/simulator';
import { startDemo } from '../../apps/server/src/demo/frame/start.ts';
import { projectPath } from '../../apps/server/src/platform/paths.ts';
import { openTestDatabase } from '../../apps/server/test/support/database.js';

let demo;
let texts;

const commands = {
  async start({ withHistory, env, clockOffsetMs }) {
    texts = [];
    demo = await startDemo({
      env: { LOG_LEVEL: 'silent', ...env },
      withHistory,
      database: await openTestDatabase(),
      clock: createLiveClock(Date.now() + clockOffsetMs),
      webFolder: projectPath('apps/mobile/dist'),
      onSms: ({ text }) => texts.push(text),
    });
    await demo.services.jobs.start();
    return demo.url;
  },
  texts: () => texts,
  // An operation that is still running holds the close for seconds, which no test need wait for.
  stop: () => void demo.close(),
};

process.on('message', async ([name, input]) => process.send([await commands[name](input)]));
process.on('disconnect', () => process.exit());
