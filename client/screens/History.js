import { useMemo } from 'react';
import { groupByDay } from '../../core/lists';
import { MINUTE, toMs } from '../../core/time';
import BackBar from '../components/BackBar';
import CardList from '../components/CardList';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import { useSnapshot } from '../contexts/RuntimeContext';
import useCompletedRows from '../hooks/useCompletedRows';

const HOW_TO_UNDO =
  'Swipe left to undo. Rows older than 7 days, and deleted to-dos, cannot be undone.';

export default function History() {
  const { now, revision, readHistory } = useSnapshot();
  const minute = Math.floor(now.ms / MINUTE);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- only these change what it returns
  const rows = useMemo(readHistory, [revision, minute]);
  const { listed, renderItem } = useCompletedRows(rows, now, 'history-row');
  const days = useMemo(
    () => groupByDay(listed, ({ completion }) => toMs(completion.completedAt)),
    [listed]
  );

  return (
    <Screen header={<BackBar />}>
      <CardList
        sections={days}
        renderItem={renderItem}
        header={
          <ScreenTitle title="History" subtitle={days.length > 0 ? HOW_TO_UNDO : undefined} />
        }
        empty={<Notice icon="history" title="No completed to-dos in the last 30 days" />}
      />
    </Screen>
  );
}
