import { createRequire } from 'node:module';
import path from 'node:path';

import { SetupError } from './command';
import { listFiles } from './files';

/** Loads the modules of `directory` whose file names are in `names`, or all if `names` is empty. */
export function loadModules<Module>(directory: string, names: string[]): Map<string, Module> {
  const knownNames = listFiles(directory).map((filePath) => path.parse(filePath).name);
  const loadModule = createRequire(__filename);
  return new Map(
    selectValues(knownNames, names).map((name) => [name, loadModule(path.join(directory, name))]),
  );
}

/** Returns the `knownValues` that the command line selects, or all if it selects none. */
export function selectValues<Value extends string>(
  knownValues: Value[],
  selection: string[] = [],
): Value[] {
  const unknownValue = selection.find((value) => !knownValues.includes(value as Value));
  if (unknownValue)
    throw new SetupError(`"${unknownValue}" is not one of: ${knownValues.join(', ')}.`);
  return knownValues.filter((value) => selection.length === 0 || selection.includes(value));
}

export function parsePositiveNumber(text: string): number {
  const value = Number(text);
  if (!Number.isFinite(value) || value <= 0)
    throw new SetupError(`"${text}" is not a positive number.`);
  return value;
}
