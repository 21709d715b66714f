import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';
import type { RouteEntry } from '../../types/routes';

export interface MenuEntry extends Pick<RouteEntry, 'name' | 'title'> {
  icon: LucideIcon;
  open: () => void;
}

export const MenuContext = createContext<MenuEntry[]>([]);

/** The side rail's entries for which the bottom bar has no room. */
export const useMenu = () => useContext(MenuContext);
