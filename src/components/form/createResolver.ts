import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Connects `schema` to react-hook-form, with the first error of each field. Metro resolves
 * `@hookform/resolvers/valibot` to CommonJS, which would bundle both libraries a second time.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };
    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.issues) {
      errorsByPath[v.getDotPath(issue) ?? 'root'] ??= { type: issue.type, message: issue.message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
