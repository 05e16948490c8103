import PropTypes from 'prop-types';
import { createContext, useContext, useLayoutEffect, useState } from 'react';

const InterruptionContext = createContext(null);

/**
 * One thing at a time may be under way on a screen: an open row, a picker, a preview. It claims the
 * slot with its way to stop, and is stopped when another claims it or a layer covers the screens.
 */
export const useInterruption = () => useContext(InterruptionContext);

function createSlot() {
  let holder = null;
  const slot = {
    claim(stop) {
      if (holder !== stop) slot.interrupt();
      holder = stop;
    },
    release(stop) {
      if (holder === stop) holder = null;
    },
    interrupt() {
      const stop = holder;
      holder = null;
      stop?.();
    },
  };
  return slot;
}

export function InterruptionProvider({ covered, children }) {
  const [slot] = useState(createSlot);
  useLayoutEffect(() => {
    if (covered) slot.interrupt();
  }, [covered, slot]);
  return <InterruptionContext.Provider value={slot}>{children}</InterruptionContext.Provider>;
}

InterruptionProvider.propTypes = {
  covered: PropTypes.bool.isRequired,
  children: PropTypes.node.isRequired,
};
