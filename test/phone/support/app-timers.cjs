/** Puts the timers of `global` under the phone's control. */
module.exports = function controlTimers(global) {
  const started = new Set();
  let overdue;

  for (const name of ['setTimeout', 'setInterval']) {
    global[name] = (callback, delay, ...values) => {
      const run = () => callback(...values);
      const timer = globalThis[name](() => (overdue ? overdue.set(timer, run) : run()), delay);
      started.add(timer.unref());
      return timer;
    };
  }
  global.clearTimeout = global.clearInterval = (timer) => {
    overdue?.delete(timer);
    clearTimeout(timer);
  };

  return {
    /** As Android does when its screen locks. */
    freeze: () => void (overdue = new Map()),
    thaw() {
      overdue?.forEach((run) => run());
      overdue = undefined;
    },
    /** As when the app's process ends. */
    clear() {
      started.forEach(clearTimeout);
      this.freeze();
    },
  };
};
