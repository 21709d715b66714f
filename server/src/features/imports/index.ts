import { LIST_LIMITS, type importEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { listGuests } from './guest-list';
import { importStaff, previewStaffImport } from './import-staff';
import { readPasted } from './read-pasted';
import { readUpload } from './read-upload';

const handlers: Handlers<typeof importEndpoints> = {
  previewStaffImport,
  importStaff,
  readGuestFile: async (_ctx, { request, query }) =>
    listGuests(await readUpload(request, LIST_LIMITS.guests), query.columns),
  readGuestText: async (_ctx, { body }) =>
    listGuests(readPasted(body.text, LIST_LIMITS.guests), body.columns),
};

export const imports: Feature = { handlers };
