import { runCommand } from '../dev/stack/command';
import { clientDirectory, generateClient } from './apiGeneration';

runCommand(() => generateClient(clientDirectory));
