/** Serves the web build. The port is fixed because a browser keeps to-dos by address. */
import serveBuild from './server.js';

const PORT = 8090;

try {
  const { url } = await serveBuild(PORT);
  console.log(`\nAlarm Do Reminder is at ${url} (Ctrl+C stops serving it)`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(
    `Port ${PORT} is in use. If the app is already running, open http://localhost:${PORT}`
  );
  process.exitCode = 1;
}
