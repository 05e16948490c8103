import { useCallback, useMemo, useRef, useState } from 'react';
import { newestFirst } from '../../core/lists';

/**
 * An undo is saved the moment the finger lifts, which takes its row out of `rows`. This keeps the
 * row listed from hold(id) until drop(id), so that it can slide away.
 */
export default function useLeavingRows(rows) {
  const [leaving, setLeaving] = useState([]);
  const latest = useRef(rows);
  latest.current = rows;

  const hold = useCallback((id) => {
    const row = latest.current.find((each) => each.id === id);
    if (row) setLeaving((held) => [...held, row]);
  }, []);
  const drop = useCallback((id) => setLeaving((held) => held.filter((row) => row.id !== id)), []);

  const listed = useMemo(() => {
    const gone = leaving.filter((row) => !rows.some(({ id }) => id === row.id));
    return gone.length === 0 ? rows : [...rows, ...gone].sort(newestFirst);
  }, [rows, leaving]);

  return { listed, hold, drop };
}
