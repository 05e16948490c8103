/* global clients */

/** Takes a click on "Marked as done" to the app, opening it if no tab has it. */
async function handOver({ action, notification }) {
  const isUndo = action === 'undo';
  const tabs = await clients.matchAll({ includeUncontrolled: true });
  if (tabs.length === 0) {
    await clients.openWindow(isUndo ? `/?${new URLSearchParams(notification.data)}` : '/');
    return;
  }
  if (isUndo) tabs.forEach((tab) => tab.postMessage(notification.data));
  await tabs[0].focus();
}

globalThis.addEventListener('notificationclick', (event) => event.waitUntil(handOver(event)));
