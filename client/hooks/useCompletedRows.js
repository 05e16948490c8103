import { toMs } from '../../core/time';
import { undoObstacle } from '../../core/undo';
import CompletedRow from '../components/CompletedRow';
import { useFormats } from '../contexts/FormatContext';
import useLeavingRows from './useLeavingRows';

/** The rows to list, and how to draw one, for Today's Completed section and for History. */
export default function useCompletedRows(rows, now, testID) {
  const formats = useFormats();
  const { listed, hold, drop } = useLeavingRows(rows);

  function renderItem({ item: { id, title, todo, completion } }) {
    const doneMs = toMs(completion.completedAt);
    const done = `Done at ${formats.time(doneMs)}`;
    return (
      <CompletedRow
        id={id}
        title={title}
        time={formats.when(toMs(completion.occurrenceAt), doneMs)}
        detail={todo.status === 'deleted' ? `${done} · Deleted` : done}
        canUndo={undoObstacle(todo, completion, now) === null}
        onLeaving={hold}
        onGone={drop}
        testID={testID}
      />
    );
  }

  return { listed, renderItem };
}
