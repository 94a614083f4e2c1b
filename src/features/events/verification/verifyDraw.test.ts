import { createHash } from 'node:crypto';

import { drawVector, getVectorRank } from '@test/builders/entry';

import { verifyDraw, type DrawEvidence } from '@/features/events/verification/verifyDraw';

const { seedCommitment, ticketIds, rankedTicketIds, winningTicketIds, promotedTicketIds } =
  drawVector;
const lastTicketId = rankedTicketIds.at(-1)!;

function hashText(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

/** The shared vector, as the holder of its last-ranked ticket sees it. */
function buildEvidence(overrides: Partial<DrawEvidence> = {}): DrawEvidence {
  return {
    proof: drawVector,
    event: drawVector,
    ticketList: ticketIds.join('\n'),
    ticket: { ticketId: lastTicketId, seedCommitment },
    entry: { rank: 12, result: 'lost' },
    ...overrides,
  };
}

/** A self-consistent draw over `listedTicketIds`, computed with Node's SHA-256 and a full sort. */
function buildDraw(listedTicketIds: string[], drawSeed = drawVector.drawSeed): DrawEvidence {
  const ticketList = listedTicketIds.join('\n');
  const ticketListHash = hashText(ticketList);
  const rankedIds = listedTicketIds
    .map((ticketId) => hashText(drawSeed + ticketListHash + ticketId) + ticketId)
    .sort()
    .map((line) => line.slice(64));
  const proof = {
    ...drawVector,
    drawSeed,
    seedCommitment: hashText(drawSeed),
    ticketListHash,
    winningTicketIds: rankedIds.slice(0, 3),
    promotedTicketIds: [],
    excludedTicketIds: [],
  };
  return { proof, event: proof, ticketList, ticket: null, entry: null };
}

function buildTicketIds(count: number) {
  return Array.from({ length: count }, (_, index) => index.toString(16).padStart(32, '0'));
}

test('the shared vector passes', async () => {
  expect(await verifyDraw(buildEvidence())).toEqual({
    failedStep: null,
    rank: 12,
    ticketCount: 12,
  });
});

test.each([0, 2, 250, 251, 1000])('a draw of %i tickets passes', async (ticketCount) => {
  const verification = await verifyDraw(buildDraw(buildTicketIds(ticketCount)));

  expect(verification).toEqual({ failedStep: null, rank: null, ticketCount });
});

test.each<[string, string, Partial<DrawEvidence>]>([
  ['a different seed', 'commitment', { proof: { ...drawVector, drawSeed: '0'.repeat(64) } }],
  [
    'a redraw with a new seed and a new commitment',
    'commitment',
    { ...buildDraw(ticketIds, '0'.repeat(64)), ticket: { ticketId: lastTicketId, seedCommitment } },
  ],
  ['an added ticket', 'ticketList', { ticketList: [...ticketIds, 'f'.repeat(32)].join('\n') }],
  ['a removed ticket', 'ticketList', { ticketList: ticketIds.slice(1).join('\n') }],
  ['an unsorted list', 'ticketList', buildDraw([...ticketIds].reverse())],
  ['a repeated ticket', 'ticketList', buildDraw([ticketIds[0]!, ...ticketIds])],
  ['an omitted ticket', 'inclusion', { ticket: { ticketId: 'f'.repeat(32), seedCommitment } }],
  [
    'a substituted winner',
    'winners',
    { proof: { ...drawVector, winningTicketIds: [...winningTicketIds.slice(0, 2), lastTicketId] } },
  ],
  [
    'a promotion out of order',
    'winners',
    { proof: { ...drawVector, promotedTicketIds: [lastTicketId] } },
  ],
  ['an undeclared exclusion', 'winners', { proof: { ...drawVector, excludedTicketIds: [] } }],
  ['a wrong rank', 'result', { entry: { rank: 11, result: 'lost' } }],
  [
    'a promotion reported as a loss',
    'result',
    {
      ticket: { ticketId: promotedTicketIds[0]!, seedCommitment },
      entry: { rank: getVectorRank(promotedTicketIds[0]!), result: 'lost' },
    },
  ],
])('%s fails the %s step', async (_name, expectedStep, overrides) => {
  const { failedStep } = await verifyDraw(buildEvidence(overrides));

  expect(failedStep).toBe(expectedStep);
});

test('progress is reported after each chunk', async () => {
  const onProgress = jest.fn();

  await verifyDraw(buildDraw(buildTicketIds(1000)), { onProgress });

  expect(onProgress.mock.calls.map(([fraction]) => Math.round(fraction * 100))).toEqual([
    25, 50, 75, 100,
  ]);
});

test('a timer can abort the verification between chunks', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const verification = verifyDraw(buildDraw(buildTicketIds(1000)), { signal: controller.signal });

  await expect(verification).rejects.toThrow('verifyDraw was aborted');
});
