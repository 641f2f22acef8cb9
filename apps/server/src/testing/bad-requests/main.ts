import { playRound } from './round.ts';

// Plays one round for proofs/bad-requests.proof.ts: main.ts SEED COUNT
const [seed, count] = process.argv.slice(2).map(Number);
const cleanUps = [];
const outcome = await playRound({ after: (cleanUp) => cleanUps.push(cleanUp) }, seed, count);
for (const cleanUp of cleanUps) await cleanUp();
console.log(JSON.stringify(outcome));
