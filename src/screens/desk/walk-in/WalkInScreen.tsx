import { NoDesk } from '../../../components/frames';
import { useDeskLocation } from '../../../hooks/session';
import type { ScreenProps } from '../../../types/routes';
import { WalkInFrame } from './WalkInFrame';
import { WalkInLoader } from './WalkInLoader';

export function WalkInScreen({ route }: ScreenProps<'WalkIn'>) {
  const { location } = useDeskLocation();
  const fromVisitId = route.params?.fromVisitId;
  return location ? (
    <WalkInLoader
      key={fromVisitId}
      locationId={location.id}
      fromVisitId={fromVisitId}
    />
  ) : (
    <WalkInFrame>
      <NoDesk />
    </WalkInFrame>
  );
}
