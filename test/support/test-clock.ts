/** Runs with real time, and can be moved. */
export function testClock() {
  let offsetMs = 0;
  let stoppedAt;
  const realMs = () => stoppedAt ?? Date.now();
  return {
    now: () => new Date(realMs() + offsetMs),
    advance(seconds) {
      offsetMs += seconds * 1000;
    },
    set(time) {
      offsetMs = new Date(time).getTime() - realMs();
    },
    /** From now on it moves only when told to, for a rule of seconds that a slow machine would outlast. */
    stop() {
      stoppedAt = realMs();
    },
    resume() {
      offsetMs -= Date.now() - stoppedAt;
      stoppedAt = undefined;
    },
  };
}
