import { may, type Visit } from '@anteroom/contract';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { useNow } from '../../hooks/time';
import { Button } from '../buttons';
import { useCheckout } from '../checkout';
import { DecisionButtons, LeftButton } from '../decisions';
import { ReviewButtons } from '../reviews';
import { SwipeToConfirm } from '../swipe';

/** The buttons for the one next step that this user can take on a visit, or false, so that no footer stands empty. */
export function useNextStep(visit: Visit | undefined) {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const checkout = useCheckout();

  if (!visit) return false;
  if (may(user, 'review', visit, now)) return <ReviewButtons visit={visit} />;
  if (may(user, 'decide', visit, now)) return <DecisionButtons visit={visit} />;
  if (may(user, 'check_out', visit, now)) {
    return (
      <>
        <SwipeToConfirm
          hint={t('ledger.visit.swipe')}
          label={t('desk.checkout.title')}
          busy={checkout.isPending}
          onConfirm={() => checkout.checkOut(visit)}
        />
        {checkout.sheet}
      </>
    );
  }
  if (may(user, 'undo_checkout', visit, now)) {
    return (
      <Button
        variant="outline"
        icon={Undo}
        label={t('ledger.visit.undo')}
        busy={checkout.isPending}
        onPress={() => checkout.undo(visit)}
      />
    );
  }
  return may(user, 'confirm_left', visit, now) && <LeftButton visit={visit} />;
}
