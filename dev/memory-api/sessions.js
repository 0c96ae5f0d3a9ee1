import { randomUUID } from 'node:crypto';

/** Signs the test logins in and out. */
export function createSessions(logins) {
  const accounts = logins.map(({ password, ...user }, index) => ({
    password,
    // Stable across restarts, because the app names its database after the user's id.
    user: { id: `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`, ...user },
  }));
  const usersByToken = new Map();

  return {
    signIn({ email, password }) {
      const account = accounts.find(({ user }) => user.email === email.trim().toLowerCase());
      if (account?.password !== password) return null;
      const token = randomUUID();
      usersByToken.set(token, account.user);
      return { token, user: account.user };
    },
    signOut: (token) => usersByToken.delete(token),
    getUser: (token) => usersByToken.get(token),
  };
}
