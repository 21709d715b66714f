import type { formEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { findLocation } from '../locations/find';
import { currentFields } from './fields';
import { saveForm } from './save';

const handlers: Handlers<typeof formEndpoints> = {
  async getForm(ctx, { caller, params }) {
    const location = await findLocation(ctx.db, caller.org_id, params.id);
    return { items: await currentFields(ctx.db, location.id) };
  },
  saveForm,
};

export const forms: Feature = { handlers };
