import {
  cacheResponses,
  offlineCacheSlice,
} from '../../src/Reducers/offlineCacheSlice';

/** Caches `[key, scope, data]` entries in order, and returns the keys that remain. */
function cacheEntries(entries) {
  const actions = entries.map(([key, scope, data = {}], savedAt) =>
    cacheResponses({scope, savedAt, dataByKey: {[key]: data}}),
  );
  return Object.keys(
    actions.reduce(
      (state, action) => offlineCacheSlice.reducer(state, action),
      {},
    ),
  );
}

const buildPublicEntries = count =>
  Array.from({length: count}, (_, index) => [`search-${index}`, 'public']);

describe('the offline cache', () => {
  it('evicts the oldest of 61 public entries', () => {
    const keys = cacheEntries(buildPublicEntries(61));

    expect(keys).toHaveLength(60);
    expect(keys).not.toContain('search-0');
  });

  it('evicts the oldest public entry past 1,000,000 characters', () => {
    const text = 'x'.repeat(600_000);

    const keys = cacheEntries([
      ['old', 'public', text],
      ['new', 'public', text],
    ]);

    expect(keys).toEqual(['new']);
  });

  it('never evicts a ticket for public entries', () => {
    const keys = cacheEntries([
      ['ticket', 'personal'],
      ...buildPublicEntries(100),
    ]);

    expect(keys).toContain('ticket');
  });
});
