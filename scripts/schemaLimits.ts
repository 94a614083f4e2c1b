const limitKeywords = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'multipleOf',
  'minItems',
  'maxItems',
] as const;

interface Schema extends Partial<Record<(typeof limitKeywords)[number], number>> {
  $ref?: string;
  enum?: unknown[];
  items?: Schema;
  properties?: Record<string, Schema>;
  allOf?: Schema[];
  anyOf?: Schema[];
  oneOf?: Schema[];
}

interface Operation {
  operationId: string;
  parameters?: { name: string; in: string; schema: Schema }[];
}

export interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components?: { schemas?: Record<string, Schema> };
}

interface Limits {
  [name: string]: number | Limits;
}

/** Returns the limits of each schema by name, and of each operation's query by operation ID. */
export function extractLimits(document: OpenApiDocument): Limits {
  const schemas = document.components?.schemas ?? {};

  function readNamedLimits(namedSchemas: Record<string, Schema>): Limits {
    const entries = Object.entries(namedSchemas).map(
      ([name, schema]) => [name, readLimits(schema)] as const,
    );
    return Object.fromEntries(entries.filter(([, limits]) => Object.keys(limits).length > 0));
  }

  function readVariantLimits(variant: Schema): Limits {
    const tag = findTag(variant);
    return tag === undefined ? readLimits(variant) : readNamedLimits({ [tag]: variant });
  }

  function readLimits(schema: Schema): Limits {
    const referencedSchema = schemas[schema.$ref?.split('/').at(-1) ?? ''];
    const keywords = limitKeywords.filter((keyword) => schema[keyword] !== undefined);
    return Object.assign(
      {},
      referencedSchema && readLimits(referencedSchema),
      ...(schema.allOf ?? []).map(readLimits),
      ...(schema.oneOf ?? schema.anyOf ?? []).map(readVariantLimits),
      ...keywords.map((keyword) => ({ [keyword]: schema[keyword] })),
      schema.items && readNamedLimits({ items: schema.items }),
      readNamedLimits(schema.properties ?? {}),
    );
  }

  const querySchemas = Object.values(document.paths)
    .flatMap((operations) => Object.values(operations))
    .map((operation) => [operation.operationId, buildQuerySchema(operation)]);
  return readNamedLimits({ ...schemas, ...Object.fromEntries(querySchemas) });
}

/** Returns the value of the constant property that identifies a variant of a tagged union. */
function findTag(variant: Schema): string | undefined {
  const tagProperty = [variant, ...(variant.allOf ?? [])]
    .flatMap((part) => Object.values(part.properties ?? {}))
    .find((property) => property.enum?.length === 1);
  return tagProperty?.enum?.map(String)[0];
}

function buildQuerySchema({ parameters = [] }: Operation): Schema {
  const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
  return {
    properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
  };
}
