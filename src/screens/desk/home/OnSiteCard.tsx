import type { Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/buttons';
import { useCheckout } from '../../../components/checkout';
import { SwipeRow } from '../../../components/swipe';
import { useVisitWords, VisitCard } from '../../../components/visits';

interface OnSiteCardProps {
  visit: Visit;
}

export function OnSiteCard({ visit }: OnSiteCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { checkOut, isPending, sheet } = useCheckout();
  const name = useVisitWords().name(visit);
  const { id } = visit;
  const leave = () => checkOut(visit);
  return (
    <>
      <SwipeRow label={t('desk.checkout.title')} icon={LogOut} onSwipe={leave}>
        {unlessSwiping => (
          <VisitCard
            visit={visit}
            onPress={unlessSwiping(() => navigate('VisitDetail', { id }))}
            trailing={
              <IconButton
                icon={LogOut}
                color="muted"
                label={t('desk.checkout.named', { name })}
                disabled={isPending}
                onPress={unlessSwiping(leave)}
              />
            }
          >
            {visit.details_missing && (
              <Button
                compact
                variant="outline"
                label={t('desk.details.take')}
                accessibilityLabel={`${t('desk.details.take')}: ${name}`}
                onPress={unlessSwiping(() =>
                  navigate('MissingDetails', { id }),
                )}
              />
            )}
          </VisitCard>
        )}
      </SwipeRow>
      {sheet}
    </>
  );
}
