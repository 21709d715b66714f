import { button, field } from '../desk';
import { askEverything } from '../invites';
import type { Office } from '../office';
import type { Walker } from './walker';

/** Shows an administrator each kind of thing that lies over a screen, and yields its name while it is there. */
export async function* overlays({ page, open }: Walker, office: Office) {
  const dialog = page.getByRole('dialog').last();
  const close = () => button(dialog, 'Close').click();
  async function raise(by: string | RegExp, title: string | RegExp) {
    await button(page, by).click();
    await page.getByRole('dialog', { name: title }).waitFor();
  }

  await open('log');
  await raise(/^Host:/, 'Host');
  yield 'a sheet of choices with a search';
  await close();
  await raise(/^Dates:/, 'Dates');
  yield 'a sheet of chips and dates';
  await close();

  await open('form-builder');
  await raise('Add field', 'Add field');
  await field(page, 'Label').fill('Company');
  await button(dialog, 'Done').click();
  await dialog.getByText('already has this label').waitFor();
  yield 'a form in a sheet, with a problem';
  await raise(/^Fill from a scanned card/, 'Fill from a scanned card');
  yield 'a sheet of choices over another';
  await close();
  await close();
  await button(page, 'Discard').waitFor();
  yield 'the question before discarding';
  await button(page, 'Discard').click();

  const { id } = await office.walkIn({ host_id: office.admin.id });
  await open('settings');
  await button(page, /^Reject/).waitFor();
  yield "an arrival's banner";
  await raise(/^Reject/, /^Reject/);
  yield 'a sheet over that banner';
  await close();
  await office.admin.call('decideVisit', {
    params: { id },
    body: { decision: 'accept' },
  });

  await open(`visits/${id}`);
  await raise('Delete visit', 'Delete this visit?');
  yield 'a dialog with a warning';
  await button(dialog, 'Delete').click();
  await page.getByText('Visit deleted').waitFor();
  yield 'a toast';

  await askEverything(office);
  await open('desk/walk-in');
  await raise(/: Confidentiality$/, 'Confidentiality');
  yield 'the signing page';
}
