/**
 * Makes SQLite reads wait or fail, to show the loading and error states of screens.
 * `setFault` takes "loading", "error" or null.
 */
export function createQueryFaults() {
  let fault = null;
  let faultChange = Promise.withResolvers();

  return {
    setFault(nextFault) {
      fault = nextFault;
      faultChange.resolve();
      faultChange = Promise.withResolvers();
    },

    wrapConnection: (connection) => ({
      execAsync: (...parameters) => connection.execAsync(...parameters),
      runAsync: (...parameters) => connection.runAsync(...parameters),
      closeAsync: () => connection.closeAsync(),
      async getAllAsync(...parameters) {
        if (fault === 'loading') await faultChange.promise;
        if (fault === 'error')
          throw Object.assign(new Error('Injected query fault.'), { isInjected: true });
        return connection.getAllAsync(...parameters);
      },
    }),
  };
}
