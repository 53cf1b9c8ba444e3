import {dropDatabase, getDatabaseUrl} from '../../dev/database.js';

/** Drops the workers' databases, so that every run starts from the current migrations. */
export async function setup(project) {
  for (let workerId = 1; workerId <= project.config.maxWorkers; workerId++) {
    await dropDatabase(getDatabaseUrl(`_test_${workerId}`));
  }
}
