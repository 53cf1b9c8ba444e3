/**
 * Keeps part of the Redux state on the phone. Storage format 1:
 * `v1/state/<slice>` holds a slice as JSON, and `v1/cache/<key>` one offline cache entry.
 * The session token is in the keychain only.
 */
const STATE_PREFIX = 'v1/state/';
const CACHE_PREFIX = 'v1/cache/';

function selectStoredValues(state) {
  const values = {
    [`${STATE_PREFIX}profile`]: state.session.profile,
    [`${STATE_PREFIX}settings`]: state.settings,
    [`${STATE_PREFIX}config`]: state.config,
    [`${STATE_PREFIX}notifications`]: state.notifications,
  };
  for (const [key, entry] of Object.entries(state.offlineCache)) {
    values[CACHE_PREFIX + key] = entry;
  }
  return values;
}

function reportStorageError(error) {
  console.warn(`device storage failed: ${error.message}`);
  return null;
}

function parseValues(textsByKey, prefix) {
  const values = {};
  for (const key of Object.keys(textsByKey).filter(name =>
    name.startsWith(prefix),
  )) {
    try {
      values[key.slice(prefix.length)] = JSON.parse(textsByKey[key]);
    } catch (error) {
      // One corrupt value must not hide the other tickets.
      reportStorageError(error);
    }
  }
  return values;
}

async function readAllTexts(storage) {
  return storage.getMany(await storage.getAllKeys());
}

/** Reads the saved state, as `preloadedState` for the store. */
export async function readSavedState({storage, keychain}) {
  const [textsByKey, token] = await Promise.all([
    readAllTexts(storage).catch(reportStorageError),
    keychain.getToken().catch(reportStorageError),
  ]);
  const {profile = null, ...slices} = parseValues(
    textsByKey ?? {},
    STATE_PREFIX,
  );
  return {
    ...slices,
    // The iOS keychain outlasts an uninstall; a token without a profile is ignored.
    session: {profile, token: profile ? token : null},
    offlineCache: parseValues(textsByKey ?? {}, CACHE_PREFIX),
  };
}

async function writeChanges({storage, keychain}, previousState, state) {
  const previousValues = selectStoredValues(previousState);
  const values = selectStoredValues(state);
  const {token} = state.session;
  const isTokenChanged = token !== previousState.session.token;
  // Remove first and store the token last: an interruption never mixes two profiles.
  if (isTokenChanged) {
    await keychain.clearToken().catch(reportStorageError);
  }
  const removedKeys = Object.keys(previousValues).filter(
    key => !(key in values),
  );
  if (removedKeys.length > 0) {
    await storage.removeMany(removedKeys);
  }
  const changedKeys = Object.keys(values).filter(
    key => values[key] !== previousValues[key],
  );
  await Promise.all(
    changedKeys.map(key => storage.setItem(key, JSON.stringify(values[key]))),
  );
  if (isTokenChanged && token) {
    await keychain.setToken(token);
  }
}

/**
 * Writes each change of the store to the phone, in order. A failed write is repeated with
 * the next change.
 * @returns {() => Promise<void>} Waits for the writes that are queued.
 */
export function startPersisting(store, deviceAdapters) {
  let savedState = store.getState();
  let pendingWrites = Promise.resolve();

  async function saveState() {
    const state = store.getState();
    if (state !== savedState) {
      await writeChanges(deviceAdapters, savedState, state);
      savedState = state;
    }
  }

  function flushWrites() {
    pendingWrites = pendingWrites.then(saveState).catch(reportStorageError);
    return pendingWrites;
  }

  store.subscribe(flushWrites);
  return flushWrites;
}
