import type { ChatPartner, UserBlock } from '@/api/generated/types.gen';

import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';

export const privacyState = defineState(() => ({
  blocks: [] as UserBlock[],
  chatPartners: [] as ChatPartner[],
}));

export const handlers: Handlers = {
  listBlocks: ({ query }) => buildPage(privacyState.blocks, query.page),
  listChatPartners: ({ query }) => buildPage(privacyState.chatPartners, query.page),
  blockUser: () => undefined,
  unblockUser: ({ path }) => {
    privacyState.blocks = privacyState.blocks.filter((block) => block.userId !== path.userId);
  },
  deleteAccount: () => undefined,
  exportPersonalData: () => ({ posts: [] }),
};
