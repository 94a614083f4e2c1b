import { buildPage } from '@test/api/buildPage';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { advanceTime, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { listUsersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { StateView } from '@/components/ui/StateView';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCursorList } from '@/query/useCursorList';

function UserListScreen() {
  const list = useCursorList({ ...listUsersInfiniteOptions(), meta: { persist: true } });
  return (
    <TabScreen title={`${list.items.length} loaded`}>
      <PaginatedList
        list={list}
        renderItem={(user) => <Text>{user.nickname}</Text>}
        empty={<StateView kind="empty" title="No users" />}
      />
    </TabScreen>
  );
}

function serveUsers(userCount: number) {
  const users = Array.from({ length: userCount }, (_, index) => ({
    ...buildAccount(),
    nickname: `user${index + 1}`,
  }));
  api.on('listUsers', ({ query }) => buildPage(users, query.page));
}

function failNextRequest(status: number) {
  api.failOnce('listUsers', new HttpError(status, 'failure', 'Failure'));
}

function renderList() {
  return renderApp({ routes: { '(app)/(tabs)/index': UserListScreen } });
}

function scrollToEnd() {
  fireEvent(screen.getByTestId('paginated-list'), 'endReached');
}

function pullToRefresh() {
  act(() => screen.getByTestId('paginated-list').props.refreshControl.props.onRefresh());
}

beforeEach(() => serveUsers(25));

describe('pagination', () => {
  test('reaching the end loads the next page by its cursor', async () => {
    await renderList();
    await screen.findByText('20 loaded');

    scrollToEnd();

    await screen.findByText('25 loaded');
    expect(api.getRequests('listUsers').map(({ query }) => query)).toEqual([{}, { page: '20' }]);
  });

  test('a failed next page keeps the items and can be retried', async () => {
    await renderList();
    await screen.findByText('20 loaded');
    failNextRequest(500);
    scrollToEnd();

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('25 loaded')).toBeOnTheScreen();
  });

  test('reaching the end during a refresh does not cancel the refresh', async () => {
    await renderList();
    await screen.findByText('20 loaded');
    const refreshedPage = { items: [{ ...buildAccount(), nickname: 'newest' }], nextCursor: '20' };
    api.once('listUsers', () => new Promise((resolve) => setTimeout(resolve, 500, refreshedPage)));
    pullToRefresh();
    await advanceTime(100);

    scrollToEnd();

    await screen.findByText('6 loaded');
    expect(screen.getByText('newest')).toBeOnTheScreen();
  });

  test('a next page that a refetch cancels is requested again', async () => {
    await renderList();
    await screen.findByText('20 loaded');
    api.once('listUsers', () => new Promise(() => {}));
    scrollToEnd();
    await advanceTime(100);

    pullToRefresh();

    expect(await screen.findByText('25 loaded')).toBeOnTheScreen();
  });

  test('pull to refresh reloads only the first page', async () => {
    await renderList();
    await screen.findByText('20 loaded');
    scrollToEnd();
    await screen.findByText('25 loaded');

    pullToRefresh();

    await screen.findByText('20 loaded');
    expect(api.getRequests('listUsers')).toHaveLength(3);
  });
});

describe('states', () => {
  test('a skeleton shows until the first page arrives', async () => {
    api.on('listUsers', () => new Promise(() => {}));

    await renderList();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('an empty list shows its empty state', async () => {
    serveUsers(0);

    await renderList();

    expect(await screen.findByText('No users')).toBeOnTheScreen();
  });

  test('a server error can be retried', async () => {
    failNextRequest(500);
    await renderList();

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('user1')).toBeOnTheScreen();
  });

  test.each([
    [403, 'You don’t have access'],
    [404, 'No longer available'],
  ])('a %i replaces cached items with "%s"', async (status, expectedTitle) => {
    await renderList();
    await screen.findByText('user1');
    failNextRequest(status);

    pullToRefresh();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('user1')).toBeNull();
  });
});

describe('offline', () => {
  test('cached items show under the banner after an offline restart', async () => {
    const app = await renderList();
    await advanceTime(2000);

    await app.setOnline(false);
    await app.restart();

    expect(await screen.findByText('user1')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a request that takes 10 seconds means offline', async () => {
    api.on('listUsers', () => new Promise(() => {}));
    api.on('getHealth', () => new Promise(() => {}));
    await renderList();

    await advanceTime(9900);
    expect(screen.queryByText('You’re offline')).toBeNull();
    await advanceTime(200);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a successful health probe ends the offline state and loads the list', async () => {
    api.isReachable = false;
    await renderList();
    await screen.findByText('No connection');

    api.isReachable = true;

    expect(await screen.findByText('user1')).toBeOnTheScreen();
    expect(screen.queryByText('You’re offline')).toBeNull();
  });

  test('Retry on the banner probes at once', async () => {
    api.isReachable = false;
    await renderList();
    api.isReachable = true;

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(0);

    expect(screen.queryByText('You’re offline')).toBeNull();
  });
});

describe('keyboard focus', () => {
  test('reaches a list that is loading', async () => {
    api.on('listUsers', () => new Promise<never>(() => {}));

    await renderList();

    expect(screen.getByTestId('paginated-list')).toHaveProp('tabIndex', 0);
  });

  test('reaches a scrolling screen without controls', async () => {
    const TextScreen = () => (
      <ScreenScroll>
        <Text>Terms</Text>
      </ScreenScroll>
    );

    await renderApp({ routes: { '(app)/(tabs)/index': TextScreen } });

    expect(screen.UNSAFE_getByType(ScrollView).props.tabIndex).toBe(0);
  });
});
