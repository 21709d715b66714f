import { asksForDecision, isAboutGroup, type Alert } from '@anteroom/contract';
import { composeLetter } from '../../platform/mail';
import type { Context } from '../context';
import { choicesOf, linkTo } from './link';
import type { WholeAlert } from './read';
import { wordAlert } from './wording';

function screenOf({ kind, subject_id, visit_id }: WholeAlert) {
  if (kind === 'roll_call') return 'roll-call-guests';
  return isAboutGroup(kind) ? `groups/${subject_id}` : `visits/${visit_id}`;
}

export function alertLetter(
  ctx: Context,
  alert: WholeAlert,
  group: Alert['group'],
) {
  const { kind } = alert;
  const { words, labelOf, headline, advice, facts } = wordAlert(alert, group);
  const answers = choicesOf(kind).map(choice => ({
    label: labelOf(choice),
    url: linkTo(ctx, alert, choice),
  }));
  const open = {
    label: words.openApp,
    url: `${ctx.publicUrl}/app/${screenOf(alert)}`,
  };

  return composeLetter({
    language: alert.user.language,
    sender: alert.organisation,
    subject: headline,
    heading: headline,
    blocks: [
      advice && { text: advice },
      facts.length > 0 && { facts },
      { buttons: answers.length > 0 ? answers : [open] },
      asksForDecision(kind) && { note: words.linkNote },
    ],
  });
}
