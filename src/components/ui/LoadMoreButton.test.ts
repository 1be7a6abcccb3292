import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { handleEndReached } from './LoadMoreButton';

let observer;

beforeEach(async () => {
  observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['pages'],
    queryFn: ({ pageParam }) => new Promise((resolve) => setTimeout(resolve, 10, pageParam)),
    initialPageParam: 1,
    getNextPageParam: (page) => page + 1,
    select: ({ pages }) => pages,
  });
  observer.subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(100);
});

test('reaching the end during a refetch loads the next page', async () => {
  void observer.refetch();

  handleEndReached(observer.getCurrentResult());
  await jest.advanceTimersByTimeAsync(100);

  expect(observer.getCurrentResult().data).toEqual([1, 2]);
});

test('a refetch does not lose the page that is loading', async () => {
  handleEndReached(observer.getCurrentResult());

  void observer.refetch();
  await jest.advanceTimersByTimeAsync(100);

  expect(observer.getCurrentResult().data).toEqual([1, 2]);
});
