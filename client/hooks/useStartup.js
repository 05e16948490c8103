import { useEffect, useState } from 'react';
import startRuntime from '../services/runtime';

/** The runtime once it has started, or what keeps it from starting: 'otherTab' or 'storage'. */
export default function useStartup() {
  const [state, setState] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const starting = startRuntime({ onWaiting: () => setState({ obstacle: 'otherTab' }) });
    starting.then(
      (runtime) => setState({ runtime }),
      () => setState({ obstacle: 'storage' })
    );
    return () => starting.then((runtime) => runtime.stop()).catch(() => {});
  }, [attempt]);

  return { ...state, retry: () => setAttempt(attempt + 1) };
}
