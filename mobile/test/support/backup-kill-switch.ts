/** One life of the app. Once it is killed, nothing that it still tries to do has any effect. */
export function createKillSwitch() {
  let callsLeft = Infinity;

  function spendCall() {
    callsLeft -= 1;
    if (callsLeft < 0) throw new Error('The app has been killed.');
  }

  return {
    isKilled: () => callsLeft < 0,
    /** Counts calls to storage and to the drive alike. With no count, kills at once. */
    killAfter(calls = -1) {
      callsLeft = calls;
    },

    /** The same service, for as long as the app lives. Its methods must all be asynchronous. */
    guard<Service extends object>(service: Service): Service {
      const methods = Object.entries(service) as [string, (...args: unknown[]) => unknown][];
      const guarded = methods.map(([name, method]) => [
        name,
        async (...args: unknown[]) => {
          spendCall();
          return method(...args);
        },
      ]);
      return Object.fromEntries(guarded) as Service;
    },
  };
}
