import { useRuntime, useSnapshot, useSyncStatus } from '../contexts/RuntimeContext';
import QuietLine from './QuietLine';

/** Standing facts about this device, kept quieter than the warnings. */
export default function DeviceNotes() {
  const { alarm } = useRuntime();
  const cloudUnavailable = useSyncStatus() === 'unavailable';
  const needsClick = useSnapshot(
    (view) => view.active.length > 0 && view.alarm.problems.includes('soundBlocked')
  );
  return (
    <>
      {/* One line either way, so that the click which clears it moves nothing under the pointer. */}
      {needsClick && (
        <QuietLine urgent icon="volume-off" text="Click anywhere so alarms can sound" />
      )}
      {alarm.ringsOnlyWhileOpen && !needsClick && (
        <QuietLine icon="tab" text="Alarms ring only while this tab is open" />
      )}
      {cloudUnavailable && (
        <QuietLine
          icon="cloud-off-outline"
          text="Cloud unavailable — changes saved on this device only"
        />
      )}
    </>
  );
}
