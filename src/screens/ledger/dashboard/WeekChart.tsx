import { localDate, type Dashboard } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../../components/cards';
import { Text } from '../../../components/text';
import { useDates } from '../../../hooks/dates';
import { useIsWide } from '../../../hooks/layout';
import { useDevice } from '../../../hooks/services';
import { useColors } from '../../../hooks/theme';
import { useNow } from '../../../hooks/time';
import { radius, space } from '../../../themes';

const TALLEST = { narrow: 100, wide: 220 };
const SHORTEST = 2;
// Seven labels share a phone's width. A screen reader gets each day whole.
const LABEL = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.1,
} as const;

interface WeekChartProps {
  days: Dashboard['days'];
  /** Whose today is marked; the device's unless given. */
  timezone?: string;
}

export function WeekChart({ days, timezone }: WeekChartProps) {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const colors = useColors();
  const dates = useDates();
  const today = localDate(useNow(), timezone ?? locale.timezone());
  const tallest = TALLEST[useIsWide() ? 'wide' : 'narrow'];
  const most = Math.max(1, ...days.map(day => day.count));

  return (
    <Card>
      <Text variant="title" heading={2}>
        {t('ledger.dashboard.chart')}
      </Text>
      <View style={[styles.days, { minHeight: tallest }]}>
        {days.map(({ date, count }) => {
          const height = Math.max(SHORTEST, (tallest * count) / most);
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${dates.calendarDate(date)}: ${count}`}
              style={styles.day}
            >
              <Text {...LABEL}>{count}</Text>
              <Svg width="100%" height={height}>
                <Rect
                  x="20%"
                  width="60%"
                  height={height}
                  rx={radius.tag}
                  fill={colors.primary}
                  fillOpacity={date === today ? 1 : 0.45}
                />
              </Svg>
              <Text {...LABEL} color="muted">
                {date === today
                  ? t('ledger.periods.today')
                  : dates.weekday(date)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
});
