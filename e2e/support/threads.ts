import { createThread } from '@/api/generated/sdk.gen';

import type { Factory } from '../../dev/stack/factory';

/** Creates the seller jun.archive, the buyer yuna.k, and their thread about a new listing. */
export async function createEmptyThread(factory: Factory) {
  const seller = await factory.createMember('jun.archive');
  const buyer = await factory.createMember('yuna.k');
  const { id: listingId } = await factory.createListing(seller);
  const { data: thread } = await createThread({ client: buyer.client, body: { listingId } });
  return { seller, buyer, thread };
}
