const SHOWN_SETTINGS = ['HOME', 'ICLOUD_CONTAINER', 'ICLOUD_ENVIRONMENT', 'ICLOUD_URL'];

/** The help text, with a configuration that starts this very copy with the present settings. */
export function usage(script, processEnv) {
  const env = Object.fromEntries(
    SHOWN_SETTINGS.map((name) => `ALARM_DO_${name}`)
      .filter((name) => processEnv[name]?.trim())
      .map((name) => [name, processEnv[name]])
  );
  const hasICloud = 'ALARM_DO_ICLOUD_CONTAINER' in env;
  if (hasICloud) env.ALARM_DO_ICLOUD_API_TOKEN = '<your API token>';
  const server = { command: process.execPath, args: [script], env };

  return `Lets an AI assistant list and add to-dos in Alarm Do Reminder.

  alarm-do-helper          Serve the two tools over stdio (the assistant runs this)
  alarm-do-helper login    Sign in to iCloud
  alarm-do-helper upload   Copy this computer's to-dos to another or an emptied iCloud account

${
  hasICloud
    ? 'Put your API token in the place marked below.'
    : `iCloud is not set up, so to-dos stay on this computer and do not ring. Set
ALARM_DO_ICLOUD_CONTAINER and ALARM_DO_ICLOUD_API_TOKEN, run "alarm-do-helper login",
and print this help again. The project's docs/helper.md has each step.`
}

Paste this into the assistant's MCP configuration (in VS Code the outer key is "servers"):

${JSON.stringify({ mcpServers: { 'alarm-do-reminder': server } }, null, 2)}`;
}
