import { StyleSheet } from 'react-native';
import { space } from '../../../themes';

export const COLUMNS = ['visitor', 'company', 'host', 'status'] as const;
export const TIMES = ['in', 'out'] as const;
export type Column = (typeof COLUMNS | typeof TIMES)[number];

export const table = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  visitor: { flex: 4.5 },
  company: { flex: 4.5 },
  host: { flex: 4 },
  status: { flex: 4.25, alignItems: 'flex-start' },
  // The two share their room, so that "Due: Yesterday 09:08 EST" keeps to one line.
  times: {
    flex: 7,
    minWidth: 192,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  in: { flexGrow: 1, flexShrink: 1 },
  out: { minWidth: 44, flexShrink: 1 },
});
