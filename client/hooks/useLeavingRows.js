import { useCallback, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { GLIDE } from '../constants/motion';

const wait = (ms) =>
  new Promise((resolve) => {
    setTimeout(resolve, ms);
  });

/**
 * An undo or a tick is saved at once, which takes its row out of `rows`. Run through
 * remove(key, command), the row stays listed in its place by `order`: first 'staying' for `stayMs`,
 * then 'leaving' while it glides away. The command resolves to whether it worked.
 */
export default function useLeavingRows(rows, { keyOf, order, stayMs }) {
  const [held, setHeld] = useState([]);
  const reducedMotion = useReducedMotion();
  const underWay = useRef(new Set());
  const latest = useRef(rows);
  latest.current = rows;

  const remove = useCallback(
    async (key, command) => {
      const row = latest.current.find((each) => keyOf(each) === key);
      if (!row || underWay.current.has(key)) return;
      const others = (all) => all.filter((each) => each.key !== key);
      const enter = (phase) => setHeld((all) => [...others(all), { key, row, phase }]);

      underWay.current.add(key);
      enter('staying');
      if (await command(row)) {
        if (stayMs > 0) await wait(stayMs);
        enter('leaving');
        if (!reducedMotion) await wait(GLIDE.duration);
      }
      underWay.current.delete(key);
      setHeld(others);
    },
    [keyOf, stayMs, reducedMotion]
  );

  const listed = useMemo(() => {
    const gone = held.filter(({ key }) => !rows.some((each) => keyOf(each) === key));
    return gone.length === 0 ? rows : [...rows, ...gone.map(({ row }) => row)].sort(order);
  }, [rows, held, keyOf, order]);

  const phaseOf = (row) => held.find(({ key }) => key === keyOf(row))?.phase ?? 'listed';
  return { listed, held, phaseOf, remove };
}
