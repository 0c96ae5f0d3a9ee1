import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';

import useServices from './useServices';
import useSession from './useSession';

/**
 * Runs `queryFunction(database, parameters)`, and again when `parameters` or the stored data
 * change. A covered screen defers that until it regains focus. The previous `data` stays while the
 * next result loads, with `isStale` set if it belongs to other parameters.
 *
 * `queryFunction` must have a stable identity, and `parameters` must be serializable as JSON.
 */
export default function useLocalQuery(queryFunction, parameters = {}) {
  const { database } = useSession();
  const { crashReporter } = useServices();
  const navigation = useContext(NavigationContext);
  const parametersJson = JSON.stringify(parameters);
  const [result, setResult] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isActive = true;
    let isRunning = false;
    let isOutdated = true;

    async function runWhileOutdated() {
      if (isRunning) return;
      isRunning = true;
      while (isActive && isOutdated) {
        isOutdated = false;
        try {
          const data = await queryFunction(database, JSON.parse(parametersJson));
          if (isActive) setResult({ data, parametersJson });
        } catch (error) {
          if (!isActive) break;
          crashReporter.reportError(error);
          setResult({ error, parametersJson });
        }
      }
      isRunning = false;
    }

    runWhileOutdated();
    const unsubscribeFromFocus = navigation?.addListener('focus', runWhileOutdated);
    const unsubscribeFromDatabase = database.subscribe(() => {
      isOutdated = true;
      if (!navigation || navigation.isFocused()) runWhileOutdated();
    });
    return () => {
      isActive = false;
      unsubscribeFromFocus?.();
      unsubscribeFromDatabase();
    };
  }, [database, crashReporter, navigation, queryFunction, parametersJson, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  return {
    data: result?.data,
    error: result?.error,
    isLoading: result === null,
    isStale: result?.parametersJson !== parametersJson,
    retry,
  };
}
