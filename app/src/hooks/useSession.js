import useSessionStore from './useSessionStore';

/** Returns `{ user, isManager, database, apiClient, syncStore }` of the signed-in user. */
export default function useSession() {
  return useSessionStore((state) => state.session);
}
