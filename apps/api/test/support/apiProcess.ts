import { spawn } from 'node:child_process';
import { once } from 'node:events';

const TYPESCRIPT_NODE_ARGS = [
  '--conditions=source',
  '--import',
  '@swc-node/register/esm-register',
];

/** Runs `entryPath` in a child process. Rejects with its output if it exits before listening. */
export async function spawnApi(env, entryPath = 'apps/api/src/main.ts') {
  const nodeArgs = entryPath.endsWith('.ts') ? TYPESCRIPT_NODE_ARGS : [];
  const child = spawn(process.execPath, [...nodeArgs, entryPath], {
    env: { ...process.env, ...env },
  });
  const exitStatus = once(child, 'close').then(
    ([code, signal]) => code ?? signal,
  );
  let output = '';

  const url = await new Promise((resolve, reject) => {
    const handleOutput = (chunk) => {
      output += chunk;
      const match = /"url":"([^"]+)"/.exec(chunk);
      if (match) resolve(match[1]);
    };
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    exitStatus.then((status) =>
      reject(new Error(`Exited with ${status}: ${output}`)),
    );
  });

  return {
    url,
    pid: child.pid,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitStatus;
    },
  };
}
