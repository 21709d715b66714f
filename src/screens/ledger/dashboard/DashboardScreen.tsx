import { StyleSheet, View } from 'react-native';
import { useLocationChoices } from '../../../components/filters';
import { FirstSteps } from '../../../components/first-steps';
import { MainHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { ReviewsNotice } from '../../../components/reviews';
import { useEndpoint } from '../../../hooks/api';
import { useIsWide } from '../../../hooks/layout';
import { space } from '../../../themes';
import type { ScreenProps } from '../../../types/routes';
import { Feed } from './Feed';
import { Tiles } from './Tiles';
import { WaitingNotice } from './WaitingNotice';
import { WeekChart } from './WeekChart';

export function DashboardScreen({
  route,
  navigation,
}: ScreenProps<'Dashboard'>) {
  const isWide = useIsWide();
  const location_id = route.params?.location_id;
  const { choices, chosen, label } = useLocationChoices(location_id);
  const query = useEndpoint('getDashboard', { query: { location_id } });

  return (
    <Screen
      width="full"
      header={
        <MainHeader
          title={label}
          timezone={chosen?.timezone}
          picker={{
            choices,
            value: location_id,
            onChoose: id => navigation.setParams({ location_id: id }),
          }}
        />
      }
    >
      <ReviewsNotice />
      <WaitingNotice />
      <QueryState query={query}>
        {dashboard => (
          <>
            <Tiles
              counts={dashboard}
              onOpen={filters =>
                navigation.navigate('Log', { ...filters, location_id })
              }
            />
            <View style={[styles.panels, isWide && styles.sideBySide]}>
              <View style={[styles.panels, isWide && styles.chart]}>
                <FirstSteps />
                <WeekChart days={dashboard.days} timezone={chosen?.timezone} />
              </View>
              <View style={isWide && styles.feed}>
                <Feed entries={dashboard.feed} />
              </View>
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panels: { gap: space.md },
  sideBySide: { flexDirection: 'row', gap: 10 },
  chart: { width: '50%', paddingRight: 5 },
  feed: { flex: 1, paddingLeft: space.md },
});
