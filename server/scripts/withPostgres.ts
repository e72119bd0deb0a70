// Runs a command beside a throwaway PostgreSQL cluster on loopback, whose address it gets as TEST_POSTGRES_URL.
import { runGivenCommand } from './throwaway.ts';
import { throwawayPostgres } from './throwawayPostgres.ts';

const cluster = await throwawayPostgres();
await runGivenCommand({ TEST_POSTGRES_URL: cluster.url }).finally(cluster.remove);
