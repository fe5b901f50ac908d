/**
 * Lets any number of tasks of one side run together, and makes the other side wait for its turn.
 * A task holds the turn until it ends, or for `holdMs` at most. The gate rests on `restingSide`.
 */
export function createTurnGate<Side extends string>(
  restingSide: Side,
  switchTo: (side: Side) => Promise<void>,
  holdMs: number,
): <T>(side: Side, task: () => Promise<T>) => Promise<T> {
  let turn = restingSide;
  let holders = 0;
  let switching = false;
  const waiting: { side: Side; admit: () => void }[] = [];

  function advance(): void {
    if (switching) return;
    while (waiting[0]?.side === turn) {
      holders += 1;
      waiting.shift()?.admit();
    }
    const next = waiting[0]?.side ?? restingSide;
    if (holders > 0 || next === turn) return;
    switching = true;
    const switched = () => {
      turn = next;
      switching = false;
      advance();
    };
    switchTo(next).then(switched, switched);
  }

  return async (side, task) => {
    await new Promise<void>((admit) => {
      waiting.push({ side, admit });
      advance();
    });
    let held = true;
    const release = () => {
      if (!held) return;
      held = false;
      holders -= 1;
      advance();
    };
    const timer = setTimeout(release, holdMs);
    try {
      return await task();
    } finally {
      clearTimeout(timer);
      release();
    }
  };
}
