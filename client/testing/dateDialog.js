/** Android's calendar dialog, which is a window of its own. */
export default function createDateDialog() {
  let settle = () => {};

  const dialog = {
    /** The options that it is open with, or null. */
    showing: null,
    pick(ms) {
      settle({ action: 'dateSetAction', timestamp: ms });
    },
    module: {
      open: (options) =>
        new Promise((resolve) => {
          dialog.showing = options;
          settle = (result) => {
            dialog.showing = null;
            resolve(result);
          };
        }),
      dismiss: async () => settle({ action: 'dismissedAction' }),
    },
  };
  return dialog;
}
