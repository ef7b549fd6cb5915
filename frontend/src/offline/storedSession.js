import AsyncStorage from '@react-native-async-storage/async-storage';

const USER_KEY = 'session:user';
const ACCOUNT_KEY_PREFIX = 'account:';

/** Returns the storage key of a draft or preference. It outlasts a 401, but not signing out. */
export const getAccountKey = (userId, name) => `${ACCOUNT_KEY_PREFIX}${userId ?? 'guest'}:${name}`;

export const clearAccountValues = async (userId) => {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith(getAccountKey(userId, '')))
      .map((key) => AsyncStorage.removeItem(key)),
  );
};

export const storeUser = (user) => AsyncStorage.setItem(USER_KEY, JSON.stringify(user));

export const clearStoredSession = (tokenStore) =>
  Promise.all([tokenStore.clearToken(), AsyncStorage.removeItem(USER_KEY)]);

/** @returns {Promise<{token: string, user: object} | null>} */
export const loadStoredSession = async (tokenStore) => {
  const [token, userJson] = await Promise.all([
    tokenStore.getToken(),
    AsyncStorage.getItem(USER_KEY),
  ]);
  if (token && userJson) return { token, user: JSON.parse(userJson) };
  // The iOS keychain survives a reinstall, so a token without a user is from an earlier install.
  await clearStoredSession(tokenStore);
  return null;
};
