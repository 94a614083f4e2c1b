import { runCommand } from '../stack/command';
import { getDatabaseName, getDatabaseUrl } from '../stack/database';
import { resetDevelopmentData } from './developmentData';

runCommand(async () => {
  await resetDevelopmentData();
  console.log(
    `Recreated the database ${getDatabaseName(getDatabaseUrl())}. \`npm run dev\` seeds it.`,
  );
});
