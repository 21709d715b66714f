import { composeLetter, type Block, type Mail } from '../../../platform/mail';
import type { Context } from '../../context';
import { dayOf, factsOf } from '../facts';
import type { Invitation } from '../invitation';
import { qrPng } from '../qr-code';
import { passUrl } from '../tokens';
import { WORDS, type News } from '../words';
import { calendarFile } from './calendar';

export async function letterToGuest(
  ctx: Context,
  invitation: Invitation,
  news: News,
  address: string,
): Promise<Mail> {
  const { language, organisation, guest, host, token } = invitation;
  const words = WORDS[language];
  const url = passUrl(ctx, token);
  const heading = words.heading[news](organisation);
  const facts = { facts: factsOf(invitation) };
  const body: Block[] =
    news === 'cancelled'
      ? [facts]
      : [
          {
            image: {
              png: await qrPng(token),
              name: 'qr-code',
              alt: words.codeAlt,
              size: 222,
            },
          },
          facts,
          { buttons: [{ label: words.openPass, url }] },
          { note: words.passNote },
        ];
  return {
    to: { name: guest.full_name, address },
    replyTo: { name: host.full_name, address: host.email },
    icalEvent: calendarFile(invitation, { news, address, url }),
    ...composeLetter({
      language,
      sender: organisation,
      subject: invitation.series
        ? heading
        : `${heading}: ${dayOf(invitation, invitation.nearest)}`,
      heading,
      blocks: [
        { text: words.greeting(guest.full_name) },
        { text: words.lead[news](host.full_name) },
        ...body,
        { note: words.replyNote(host.full_name) },
      ],
    }),
  };
}
