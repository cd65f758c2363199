/** A Notifier that keeps its schedule in memory and fires on `clock`. */
export function createMemoryNotifier(clock, onChange = () => {}) {
  const scheduled = new Map();
  let shown = [];

  const report = () => onChange({ scheduled: [...scheduled.values()], shown });

  function deliver(notice) {
    scheduled.delete(notice.id);
    shown = [...shown, { ...notice, shownAt: clock.now() }];
    report();
  }

  return {
    async schedule(reminder) {
      scheduled.set(reminder.id, reminder);
      report();
    },
    async cancel(id) {
      scheduled.delete(id);
      report();
    },
    show: async alert => deliver(alert),
    registerToken: async () => null,
    fireDue: () =>
      [...scheduled.values()]
        .filter(({ fireAt }) => fireAt <= clock.now())
        .sort((a, b) => a.fireAt - b.fireAt)
        .forEach(deliver),
  };
}
