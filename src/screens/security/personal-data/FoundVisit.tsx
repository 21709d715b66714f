import type { Visit } from '@anteroom/contract';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Touchable } from '../../../components/buttons';
import { Icon } from '../../../components/text';
import { VisitCard } from '../../../components/visits';
import { dotted } from '../../../utils/dotted';

interface FoundVisitProps {
  visit: Visit;
  ticked: boolean;
  onToggle: () => void;
}

/** Shows the contact details, which tell two people of one name apart. */
export function FoundVisit({ visit, ticked, onToggle }: FoundVisitProps) {
  const { visitor, location, host } = visit;
  const lines = [
    visitor?.email,
    visitor?.phone,
    dotted(visitor?.company, location.name, host.full_name),
  ];
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={onToggle}>
      <VisitCard
        visit={visit}
        selected={ticked}
        subtitle={lines.filter(Boolean).join('\n')}
        leading={
          <Icon
            icon={ticked ? SquareCheck : Square}
            color={ticked ? 'success' : 'muted'}
            size={26}
          />
        }
      />
    </Touchable>
  );
}
