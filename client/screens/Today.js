import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isSnoozed } from '../../core/lists';
import { soonestRings } from '../../core/plan';
import Button from '../components/Button';
import CardList from '../components/CardList';
import DeviceNotes from '../components/DeviceNotes';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import Toolbar from '../components/Toolbar';
import UpcomingRow from '../components/UpcomingRow';
import Warnings from '../components/Warnings';
import { useFormats } from '../contexts/FormatContext';
import { useSay } from '../contexts/MessageContext';
import { useRuntime, useSnapshot } from '../contexts/RuntimeContext';
import useAddTodo from '../hooks/useAddTodo';
import useCompletedRows from '../hooks/useCompletedRows';

export default function Today() {
  const navigation = useNavigation();
  const { store } = useRuntime();
  const formats = useFormats();
  const { say, fail } = useSay();
  const { now, active, upcoming, completedToday, completionsOf, device } = useSnapshot();
  const completed = useCompletedRows(completedToday, now, 'completed-row');
  const addButton = <Button label="Add" icon="plus" onPress={useAddTodo()} />;

  const open = useCallback((todoId) => navigation.navigate('Editor', { todoId }), [navigation]);
  const tick = useCallback(
    (todo) => store.tick(todo.id, todo.ringFor).then((id) => say('Marked as done', id), fail),
    [store, say, fail]
  );

  const [next] = soonestRings(active, completionsOf, 1);
  const nextAlarm = next && `Next alarm ${formats.when(next.fireMs, now.ms)}`;
  const isEmpty = upcoming.length === 0 && completed.listed.length === 0;
  const upcomingSection = {
    key: 'upcoming',
    title: 'Upcoming',
    note: upcoming.length === 0 && ['Nothing more today', nextAlarm].filter(Boolean).join('. '),
    data: upcoming,
    renderItem: ({ item }) => (
      <UpcomingRow
        todo={item}
        time={formats.when(item.fireMs, now.ms)}
        snoozed={isSnoozed(item, now)}
        onOpen={open}
        onTick={tick}
      />
    ),
  };
  const completedSection = {
    key: 'completed',
    title: 'Completed',
    hint: !device.hasUndone && 'Swipe left to undo',
    data: completed.listed,
    renderItem: completed.renderItem,
  };
  const sections =
    completed.listed.length > 0 ? [upcomingSection, completedSection] : [upcomingSection];

  return (
    <Screen
      inTabs
      header={
        <Toolbar>
          <Button
            kind="plain"
            icon="history"
            label="History"
            onPress={() => navigation.navigate('History')}
          />
        </Toolbar>
      }
      footer={
        <>
          <DeviceNotes />
          {!isEmpty && addButton}
        </>
      }
    >
      <CardList
        sections={isEmpty ? [] : sections}
        header={
          <>
            <ScreenTitle title="Today" subtitle={formats.longDate(now.ms)} />
            <Warnings />
          </>
        }
        empty={
          <Notice
            icon="alarm"
            title="Nothing to do yet"
            text={nextAlarm ?? 'Add a to-do, and it rings until you answer.'}
          >
            {addButton}
          </Notice>
        }
      />
    </Screen>
  );
}
