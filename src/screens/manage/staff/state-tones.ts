import type { StaffState } from '@anteroom/contract';
import type { Tone } from '../../../themes';

export const stateTones: Record<StaffState, Tone> = {
  joined: 'success',
  invited: 'info',
  not_invited: 'warning',
  deactivated: 'neutral',
};
