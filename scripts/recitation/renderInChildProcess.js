import { fork } from 'node:child_process';
import path from 'node:path';
import createLimit from 'p-limit';

const MAX_PROCESS_COUNT = 2;
const limitConcurrency = createLimit(MAX_PROCESS_COUNT);

function runRenderProcess(verses, signal) {
  return new Promise((resolve, reject) => {
    const child = fork(path.join(__dirname, 'renderProcess.js'), {
      cwd: __dirname,
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
      signal,
    });
    child.on('message', ({ recitation, error }) => (error ? reject(error) : resolve(recitation)));
    child.on('error', reject);
    child.on('close', (exitCode) => reject(new Error(`renderProcess.js exited with code ${exitCode}`)));
    child.send(verses);
  });
}

/**
 * Runs renderRecitation without blocking the caller's event loop, and without loading eSpeak's ES module,
 * which Jest cannot import. Aborting signal ends the process.
 */
export function renderInChildProcess(verses, signal) {
  return limitConcurrency(runRenderProcess, verses, signal);
}
