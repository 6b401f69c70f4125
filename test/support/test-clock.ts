/** Runs with real time, and can be moved. */
export function testClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(seconds) {
      offsetMs += seconds * 1000;
    },
    set(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
