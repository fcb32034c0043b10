import {noop} from '@tanstack/react-query';
import {createFakeKeyValueStorage} from '../../dev/fake-adapters/storage';
import {buildProfile} from '../../dev/fake-api/records/profile';
import {MAX_DETAILS_LENGTH, MAX_LISTS_LENGTH} from './cacheLimits';
import {createOfflineCache} from './offlineCache';
import {profileQuery} from './profileQuery';
import {createQueryClient} from './queryClient';

const LIST_KEY = ['cases', 'list'];
const LONGEST_NOTES = 'n'.repeat(50_000);

async function openCache(storage = createFakeKeyValueStorage()) {
  const queryClient = createQueryClient();
  await createOfflineCache(queryClient, storage).open();

  function addLargeQueries(kind: 'list' | 'detail', count: number) {
    for (let index = 0; index < count; index += 1) {
      jest.advanceTimersByTime(1);
      queryClient.setQueryData(['cases', kind, index], LONGEST_NOTES);
    }
  }

  async function restartApp() {
    await jest.runAllTimersAsync();
    const restoredClient = createQueryClient();
    await createOfflineCache(restoredClient, storage).open();
    return restoredClient;
  }

  return {storage, queryClient, addLargeQueries, restartApp};
}

describe('createOfflineCache', () => {
  it('restores a query whose last refetch failed, without its error', async () => {
    const {queryClient, restartApp} = await openCache();
    queryClient.setQueryData(LIST_KEY, ['case']);
    await queryClient
      .query({
        queryKey: LIST_KEY,
        queryFn: () => Promise.reject(new Error('timeout')),
        staleTime: 0,
      })
      .catch(noop);

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryState(LIST_KEY)).toMatchObject({
      data: ['case'],
      status: 'success',
      error: null,
    });
  });

  it('does not store a transient query', async () => {
    const {queryClient, restartApp} = await openCache();
    await queryClient.query({
      queryKey: LIST_KEY,
      queryFn: () => ['case'],
      meta: {isTransient: true},
    });

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryData(LIST_KEY)).toBeUndefined();
  });

  it('stores only the first two pages of a list', async () => {
    const {queryClient, restartApp} = await openCache();
    queryClient.setQueryData(LIST_KEY, {
      pages: ['a', 'b', 'c'],
      pageParams: [null, '50', '100'],
    });

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryData(LIST_KEY)).toEqual({
      pages: ['a', 'b'],
      pageParams: [null, '50'],
    });
  });

  it('stays within its limit when ten times as much is cached', async () => {
    const {storage, addLargeQueries} = await openCache();

    addLargeQueries('list', 100);
    addLargeQueries('detail', 100);
    await jest.runAllTimersAsync();

    const storedLength = [...storage.entries.values()].join('').length;
    expect(storedLength).toBeGreaterThan(MAX_LISTS_LENGTH);
    expect(storedLength).toBeLessThanOrEqual(
      MAX_LISTS_LENGTH + MAX_DETAILS_LENGTH,
    );
  });

  it('evicts the least recently fetched detail first', async () => {
    const {addLargeQueries, restartApp} = await openCache();
    addLargeQueries('detail', 20);

    const restoredClient = await restartApp();

    expect(
      restoredClient.getQueryState(['cases', 'detail', 0]),
    ).toBeUndefined();
    expect(restoredClient.getQueryState(['cases', 'detail', 19])).toBeDefined();
  });

  it('does not let details evict a list', async () => {
    const {queryClient, addLargeQueries, restartApp} = await openCache();
    queryClient.setQueryData(LIST_KEY, LONGEST_NOTES);
    addLargeQueries('detail', 40);

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryState(LIST_KEY)).toBeDefined();
  });

  it('never evicts the profile', async () => {
    const {queryClient, addLargeQueries, restartApp} = await openCache();
    queryClient.setQueryData(
      profileQuery.queryKey,
      buildProfile({bio: LONGEST_NOTES}),
    );
    addLargeQueries('list', 40);

    const restoredClient = await restartApp();

    expect(restoredClient.getQueryState(profileQuery.queryKey)).toBeDefined();
  });

  it('discards a cache that cannot be parsed', async () => {
    // The library logs the parse error outside production.
    jest.spyOn(console, 'error').mockImplementationOnce(noop);
    jest.spyOn(console, 'warn').mockImplementationOnce(noop);
    const storage = createFakeKeyValueStorage();
    await storage.setItem('queries', '{"clientState": {"que');

    await openCache(storage);

    expect(storage.entries.size).toBe(0);
  });
});
