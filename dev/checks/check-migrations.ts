import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

// drizzle-kit exits with 0 whether or not it writes a migration, so its output is the result.
const output = execSync('npm run db:generate', { encoding: 'utf8' });
assert.ok(
  output.includes('No schema changes'),
  `The tables differ from the committed migrations. Review and commit the new one.\n${output}`,
);
console.log('The migrations match the tables.');
