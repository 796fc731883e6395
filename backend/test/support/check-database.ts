// Runs before the tests, so that a missing server is one line and not a failure for each test.
import { createTestDatabase } from './test-database';

createTestDatabase()
  .then((database) => database.drop())
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
