/** Jest cannot load the server's ES modules, so the server runs in a child process. */
const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startServer() {
  const child = fork(require.resolve('./serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const [serverInfo] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (child.exitCode !== null) throw new Error(`The test server exited with code ${child.exitCode}`);
  process.env.COMPONENT_TEST_SERVER = JSON.stringify(serverInfo);
  globalThis.serverProcess = child;
};
