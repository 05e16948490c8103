/** Events as native modules send them: addListener returns a subscription. */
export default function createEmitter() {
  const subscriptions = new Set();
  return {
    addListener(name, listener) {
      const subscription = { name, listener, remove: () => subscriptions.delete(subscription) };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(name, payload) {
      [...subscriptions].filter((each) => each.name === name).forEach((e) => e.listener(payload));
    },
  };
}
