import { useDeskLocation } from '../../../hooks/session';
import { Decisions } from './Decisions';
import { ScanCatcher } from './ScanCatcher';

/** Follows this device's desk on every screen, whether or not Desk Home was ever opened. */
export function DeskWatch() {
  const { location } = useDeskLocation();
  return (
    location && (
      <>
        <Decisions key={location.id} locationId={location.id} />
        <ScanCatcher />
      </>
    )
  );
}
