import {readSavedState} from '../../src/Reducers/persistence';
import {setLanguage} from '../../src/Reducers/settingsSlice';
import {loadStore} from '../../src/Reducers/store';
import {createFakeAdapters} from '../support/fakeAdapters';

let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('persistence', () => {
  it('reads the other entries when one is corrupt', async () => {
    await adapters.storage.setItem('v1/cache/corrupt', '{"data":');
    await adapters.storage.setItem('v1/cache/ticket', '{"data":1}');

    const {offlineCache} = await readSavedState(adapters);

    expect(offlineCache).toEqual({ticket: {data: 1}});
  });

  it('reads the cache when the keychain fails', async () => {
    await adapters.storage.setItem('v1/cache/ticket', '{"data":1}');
    jest
      .spyOn(adapters.keychain, 'getToken')
      .mockRejectedValue(new Error('keystore is locked'));

    const {offlineCache} = await readSavedState(adapters);

    expect(offlineCache).toEqual({ticket: {data: 1}});
  });

  it('ignores a token that an earlier installation left', async () => {
    await adapters.keychain.setToken('old-token');

    const {session} = await readSavedState(adapters);

    expect(session.token).toBeNull();
  });

  it('repeats a failed write', async () => {
    const store = await loadStore(adapters);
    jest
      .spyOn(adapters.storage, 'setItem')
      .mockRejectedValueOnce(new Error('disk is full'));

    store.dispatch(setLanguage('id'));
    await store.flushWrites();

    expect((await readSavedState(adapters)).settings.language).toBe('id');
  });
});
