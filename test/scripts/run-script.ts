import { execFile } from 'node:child_process';

/** Runs `scripts/<name>.ts`, and resolves to `{ exitCode, stdout, stderr }`. An undefined flag is omitted. */
export function runScript(name, flags, environment) {
  const flagArguments = Object.entries(flags).flatMap(([flag, value]) =>
    value === undefined ? [] : [`--${flag}`, value],
  );
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', `scripts/${name}.ts`, ...flagArguments],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
