import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { space } from '../../themes';
import type { Offer } from '../../types/offer';
import { Icon } from '../text';
import { Card } from './Card';
import { IconRow } from './IconRow';

interface LinkGroupProps {
  links: (Offer & { icon: LucideIcon; detail?: string })[];
}

/** A card of rows that each open a screen. */
export function LinkGroup({ links }: LinkGroupProps) {
  return (
    <Card style={styles.group}>
      {links.map(link => (
        <IconRow
          key={link.label}
          {...link}
          right={<Icon icon={ChevronRight} color="muted" />}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.md },
});
