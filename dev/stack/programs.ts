import which from 'which';

import { SetupError } from './command';

/** Throws a `SetupError` that ends with `remedy` unless the program `name` is on PATH. */
export function requireProgram(name: string, remedy: string): void {
  if (!which.sync(name, { nothrow: true })) {
    throw new SetupError(`${name} is not on PATH. ${remedy}`);
  }
}
