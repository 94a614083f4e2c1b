import type { Stack } from '../../dev/stack/stack';
import { uploadArtwork, type User } from '../../dev/stack/users';

const recordsPerTable = 12;
const seededValueProbability = 0.85;

/** The tables whose rows the `{id}` of a path can name, by a regular expression for the path. */
const tablesByPath: Record<string, string[]> = {
  '^/articles': ['articles'],
  '^/(blocks|users)': ['users'],
  '^/brands': ['brands'],
  '^/categories': ['categories'],
  '^/claims': ['claims'],
  '^/collabs': ['collabs'],
  '^/comments': ['comments'],
  '^/events': ['events'],
  '^/follows': ['brands', 'users'],
  '^/(likes|share)': ['collabs', 'posts', 'articles', 'events', 'listings'],
  '^/listing-alerts': ['listing_alerts'],
  '^/listings': ['listings'],
  '^/me/restrictions': ['restrictions'],
  '^/media': ['images'],
  '^/moderation/cases': ['(SELECT target_id AS id FROM moderation_cases) AS cases'],
  '^/moderation/terms': ['moderation_terms'],
  '/picks/sections': ['picks_sections'],
  '^/posts': ['posts'],
  '^/reviews': ['reviews'],
  '^/threads': ['threads'],
  '^/trades': ['trades'],
};

/** The tables whose rows a parameter or a body field can name, in any operation. */
const tablesByParameter: Record<string, string[]> = {
  articleId: ['articles'],
  brandId: ['brands'],
  buyerId: ['users'],
  categoryId: ['categories'],
  claimId: ['claims'],
  collabId: ['collabs'],
  eventId: ['events'],
  listingId: ['listings'],
  targetId: ['collabs', 'posts', 'comments', 'listings', 'messages', 'reviews', 'trades', 'users'],
  threadId: ['threads'],
  userId: ['users'],
};
const locations = ['path', 'query', 'body', 'body.blocks[*]', 'body.items[*]'];

const listFieldTables: Record<string, string[]> = {
  'body.linkedCollabIds[*]': ['collabs'],
  'body.partnerIds[*]': ['brands'],
  'body.taggedCollabIds[*]': ['collabs'],
};

const imageFields = [
  'avatarUrl',
  'coverUrl',
  'imageUrl',
  'logoUrl',
  'imageUrls[*]',
  'photoUrls[*]',
];

const settings = `
seed = 1
continue-on-failure = true
max-redirects = 0
request-timeout = 30
suppress-health-check = ["all"]
warnings = false

[generation]
max-examples = 20
database = "none"
no-shrink = true
with-security-parameters = false

[checks]
enabled = false
not_a_server_error.enabled = true
status_code_conformance.enabled = true
content_type_conformance.enabled = true
response_headers_conformance.enabled = true
response_schema_conformance.enabled = true
negative_data_rejection.enabled = true

[phases]
coverage.unexpected-methods = []
stateful.enabled = false

# These would end the session of the run.
[[operations]]
include-operation-id = ["delete_account", "delete_session"]
enabled = false
`;

/** Omits `user`, so that the run does not suspend its own account or remove its roles. */
async function listIds({ database }: Stack, tables: string[], user: User): Promise<string[]> {
  const selections = tables.map(
    (table) => `(SELECT id FROM ${table} WHERE id <> $1 LIMIT ${recordsPerTable})`,
  );
  const { rows } = await database.query<{ id: string }>(selections.join(' UNION ALL '), [user.id]);
  return rows.map((row) => row.id);
}

/**
 * Returns the text of schemathesis.toml for a run as `user`. Its dictionaries hold the IDs of
 * seeded records, without which nearly every request would end at a 404.
 */
export async function buildConfig(stack: Stack, user: User): Promise<string> {
  const dictionaries: string[] = [];

  function bindValues(parameters: string[], values: string[]): string {
    const name = `values${dictionaries.length}`;
    dictionaries.push(`${name}.values = ${JSON.stringify(values)}`);
    const binding = `{ dictionary = "${name}", probability = ${seededValueProbability} }`;
    return parameters.map((parameter) => `"${parameter}" = ${binding}`).join('\n');
  }

  const sections = ['[parameters]'];
  const imageUrl = await uploadArtwork(user, 'listings/tiger-high.webp');
  const imageParameters = imageFields.map((field) => `body.${field}`);
  sections.push(bindValues(imageParameters, [imageUrl]));
  for (const [name, tables] of Object.entries(tablesByParameter)) {
    const parameters = locations.map((location) => `${location}.${name}`);
    sections.push(bindValues(parameters, await listIds(stack, tables, user)));
  }
  for (const [field, tables] of Object.entries(listFieldTables)) {
    sections.push(bindValues([field], await listIds(stack, tables, user)));
  }
  for (const [pathPattern, tables] of Object.entries(tablesByPath)) {
    sections.push(
      `[[operations]]\ninclude-path-regex = "${pathPattern}"\n[operations.parameters]`,
      bindValues(['path.id'], await listIds(stack, tables, user)),
    );
  }
  return [
    `base-url = "${stack.apiUrl}"`,
    `headers.Authorization = "Bearer ${user.session.accessToken}"`,
    settings,
    ...sections,
    '[dictionaries]',
    ...dictionaries,
  ].join('\n');
}
