import { marketState } from '@test/api/handlers/market';
import { buildListing } from '@test/builders/listing';
import { chatState } from '@test/api/handlers/chat';
import { postState } from '@test/api/handlers/posts';
import { profileState } from '@test/api/handlers/profiles';
import { tradeState } from '@test/api/handlers/trades';
import { api } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildThread } from '@test/builders/chat';
import { buildComment, buildPost } from '@test/builders/post';
import { buildProfile } from '@test/builders/profile';
import { buildReview, buildReviewReply } from '@test/builders/trade';
import { handleChatEvents, storeMessage } from '@test/chatServer';
import { pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Review } from '@/api/generated/types.gen';

const user = buildAccount();

/** Reports from the open menu, and returns the request bodies. */
async function submitReport(actionName = 'Report') {
  await pressButton(actionName);
  fireEvent.press(await screen.findByRole('radio', { name: /^Spam/ }));
  await pressButton('Send report');
  return api.getRequests('createReport').map(({ body }) => body);
}

async function renderReview(overrides: Partial<Review> = {}) {
  const review = buildReview(overrides);
  tradeState.reviews.push(review);
  await renderApp({ user, url: `/users/${review.toUserId}/reviews` });
  return review;
}

test('a comment is reported from its menu', async () => {
  const post = buildPost({ commentCount: 1 });
  const comment = buildComment({ postId: post.id });
  postState.posts.push(post);
  postState.comments.push(comment);
  await renderApp({ user, url: `/posts/${post.id}` });

  await pressButton('Options for mingle’s comment');

  expect(await submitReport()).toMatchObject([{ targetType: 'comment', targetId: comment.id }]);
});

test('a message is reported from its long-press menu', async () => {
  const thread = buildThread({ buyerId: user.id });
  chatState.threads.push(thread);
  const message = storeMessage(thread, { text: 'Pay first' });
  handleChatEvents();
  await renderApp({ user, url: `/threads/${thread.id}` });

  fireEvent(await screen.findByText('Pay first'), 'longPress');

  expect(await submitReport()).toMatchObject([{ targetType: 'message', targetId: message.id }]);
});

test('a message is reported from its thread’s menu', async () => {
  const thread = buildThread({ buyerId: user.id });
  chatState.threads.push(thread);
  const message = storeMessage(thread, { text: 'Pay first' });
  storeMessage(thread, { text: 'Hello?' });
  handleChatEvents();
  await renderApp({ user, url: `/threads/${thread.id}` });
  await screen.findByText('Pay first');

  await pressButton('More');
  await pressButton('Report a message');

  expect(await submitReport('Pay first')).toMatchObject([
    { targetType: 'message', targetId: message.id },
  ]);
});

test('a listing is reported from its menu', async () => {
  marketState.listings.push(buildListing({ id: 'tiger' }));
  await renderApp({ user, url: '/listings/tiger' });

  await pressButton('More');

  expect(await submitReport()).toMatchObject([{ targetType: 'listing', targetId: 'tiger' }]);
});

test('a profile is reported from its menu', async () => {
  const profile = buildProfile();
  profileState.profiles.push(profile);
  await renderApp({ user, url: `/users/${profile.id}` });

  await pressButton('More');

  expect(await submitReport()).toMatchObject([{ targetType: 'user', targetId: profile.id }]);
});

test('a review is reported from its menu', async () => {
  const review = await renderReview();

  await pressButton('Review options');

  expect(await submitReport()).toMatchObject([{ targetType: 'review', targetId: review.id }]);
});

test('the author of a review reports its reply', async () => {
  const reply = buildReviewReply();
  await renderReview({ fromUserId: user.id, reply });

  await pressButton('Reply options');

  expect(await submitReport()).toMatchObject([{ targetType: 'reply', targetId: reply.id }]);
});

test('the author of a hidden reply gets the banner and no menu', async () => {
  await renderReview({ toUserId: user.id, reply: buildReviewReply({ isHidden: true }) });

  expect(await screen.findByText('This reply is hidden. Only you can see it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply options' })).toBeNull();
});
