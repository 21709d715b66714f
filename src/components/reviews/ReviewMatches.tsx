import type { MatchGround } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEndpoint } from '../../hooks/api';
import { space } from '../../themes';
import { dotted } from '../../utils/dotted';
import { Card, StatusTag } from '../cards';
import { Notice } from '../feedback';
import { Section } from '../layout';
import { QueryState } from '../queries';
import { Text } from '../text';

interface ReviewMatchesProps {
  visitId: string;
}

/** Why a visit is held, for the administrator who has to say whether it is the same person. */
export function ReviewMatches({ visitId }: ReviewMatchesProps) {
  const { t } = useTranslation();
  const review = useEndpoint(
    'getReview',
    { params: { id: visitId } },
    { persist: false },
  );
  const tagOf = (ground: MatchGround) => (
    <StatusTag
      key={ground}
      tone="danger"
      label={t(`security.review.${ground}`)}
    />
  );

  return (
    <Section title={t('security.review.title')}>
      <QueryState query={review}>
        {({ matches }) =>
          matches.length === 0 ? (
            <Notice tone="neutral" message={t('security.review.noMatch')} />
          ) : (
            matches.map(({ entry, grounds }) => {
              const known = dotted(
                ...entry.aliases,
                entry.email,
                entry.id_number,
              );
              return (
                <Card key={entry.id} style={styles.match}>
                  <Text variant="title">{entry.full_name}</Text>
                  <View style={styles.grounds}>{grounds.map(tagOf)}</View>
                  {!!known && (
                    <Text variant="caption" color="muted">
                      {known}
                    </Text>
                  )}
                  <Text selectable>{entry.reason}</Text>
                </Card>
              );
            })
          )
        }
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  match: { gap: space.sm },
  grounds: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
