// Deletes the given user, and kills itself with SIGKILL at the given step of the purge.
import { wire } from '../../src/wiring.ts';
import { keysIn } from '../support/mediaStoreRules.ts';

const [step, userId] = process.argv.slice(2);
const { database, queue, gateways, services } = await wire(process.env);
const { media } = gateways;

const die = () => process.kill(process.pid, 'SIGKILL');

function dieBeforeCommit(transactionNumber) {
  const asSystem = database.asSystem.bind(database);
  let count = 0;
  database.asSystem = work => asSystem(++count === transactionNumber ? tx => work(tx).then(die) : work);
}

const STEPS = {
  'before it starts': die,
  'while it deletes the rows': () => dieBeforeCommit(1),
  'between the rows and the files': () => (media.removeFolder = die),
  'halfway through the files': () => (media.removeFolder = async () => media.remove((await keysIn(media)).slice(0, 1)).then(die)),
  'while it deletes the user and the job records': () => dieBeforeCommit(2),
};

await services.accounts.delete(userId);
STEPS[step]();
await queue.work('purge', {}, job => services.erasure.purge(job.userId));
