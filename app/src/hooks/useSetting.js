import { useState } from 'react';

import { getSetting, setSetting } from '../db/settings';
import useGuardedAction from './useGuardedAction';
import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

const loadSetting = (database, { key }) => getSetting(database, key);

/** Returns `[value, updateValue, isLoading]` for a stored preference of the signed-in user. */
export default function useSetting(key, defaultValue) {
  const { database } = useSession();
  const query = useLocalQuery(loadSetting, { key });
  const [storeValue] = useGuardedAction((value) => setSetting(database, key, value));
  const [editedValue, setEditedValue] = useState();

  function updateValue(value) {
    setEditedValue(value);
    return storeValue(value);
  }

  return [editedValue ?? query.data ?? defaultValue, updateValue, query.isLoading];
}
