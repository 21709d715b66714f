import type { FirstStep } from '@anteroom/contract';

declare module '../../platform/database/tables' {
  interface Tables {
    staff_invitations: { user_id: string; org_id: string; invited_at: Date };
    first_steps: { org_id: string; step: FirstStep };
  }
}
