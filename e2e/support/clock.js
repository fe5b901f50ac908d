// The simulated households follow the time of day, so every test starts at the same moment,
// whenever it is run: a Wednesday morning in mid-month, just after the modems have reported.
const START = Date.parse('2026-03-11T09:30:05+01:00');

/** What to add to this machine's clock for a test that starts now. */
export const offsetToStart = () => START - Date.now();

/** Runs in the page. Unlike Playwright's own clock, it leaves timers and frames alone. */
export function shiftDate(offsetMs) {
  const realNow = Date.now;
  Date.now = () => realNow() + offsetMs;
  window.Date = new Proxy(Date, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length ? args : [target.now()], subclass),
  });
}
