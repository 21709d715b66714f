import { StyleSheet } from 'react-native';
import { space } from '../../../themes';

export const COLUMNS = [
  'visitor',
  'company',
  'host',
  'status',
  'in',
  'out',
] as const;

export const table = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  visitor: { flex: 5 },
  company: { flex: 5 },
  host: { flex: 4 },
  status: { flex: 4.5, alignItems: 'flex-start' },
  in: { flex: 4 },
  out: { flex: 2 },
});
