import Hourglass from 'lucide-react-native/icons/hourglass';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { LinkGroup } from '../../components/cards';
import { InnerHeader } from '../../components/headers';
import { Screen, Section } from '../../components/layout';
import { QueryState } from '../../components/queries';
import { VisitCard, useVisitWords } from '../../components/visits';
import { useEndpoint } from '../../hooks/api';
import { useNow } from '../../hooks/time';
import type { ScreenProps } from '../../types/routes';
import { dotted } from '../../utils/dotted';

const TOOLS = [
  { route: 'Watchlist', texts: 'watchlist', icon: ShieldAlert },
  { route: 'AuditTrail', texts: 'audit', icon: ScrollText },
  { route: 'Retention', texts: 'retention', icon: Hourglass },
  { route: 'PersonalData', texts: 'person', icon: UserSearch },
] as const;

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const { t } = useTranslation();
  const words = useVisitWords();
  const now = useNow();
  const reviews = useEndpoint('listReviews', {});

  return (
    <Screen width="list" header={<InnerHeader title={t('security.title')} />}>
      <LinkGroup
        links={TOOLS.map(({ route, texts, icon }) => ({
          icon,
          label: t(`security.${texts}.title`),
          detail: t(`security.${texts}.about`),
          onPress: () => navigation.navigate(route),
        }))}
      />
      <QueryState query={reviews}>
        {({ items }) =>
          items.length > 0 && (
            <Section title={t('common.visit.held')}>
              {items.map(visit => (
                <VisitCard
                  key={visit.id}
                  visit={visit}
                  subtitle={dotted(visit.location.name, visit.host.full_name)}
                  // All of these are held; where the visitor is tells which comes first.
                  tags={[words.tag({ ...visit, held: false }, now)]}
                  onPress={() =>
                    navigation.navigate('VisitDetail', { id: visit.id })
                  }
                />
              ))}
            </Section>
          )
        }
      </QueryState>
    </Screen>
  );
}
