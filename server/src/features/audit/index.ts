import type { auditEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { exportAudit } from './export';
import { listAudit } from './read';

const handlers: Handlers<typeof auditEndpoints> = { listAudit, exportAudit };

export const audit: Feature = { handlers };
