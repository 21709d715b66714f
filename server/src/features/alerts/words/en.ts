import type { AlertKind } from '@anteroom/contract';
import type { Choice } from '../link';

interface Blanks {
  visitor: string;
  location: string;
  host: string;
  arrived: number;
  guests: number;
  overdue: number;
}

type Notice = [title: string, text: string];

export interface Words {
  locale: string;
  /** A headline is also a mail's subject, so it never holds the purpose. */
  headlines: Record<AlertKind, (blanks: Blanks) => string>;
  advice: Partial<Record<AlertKind, string>>;
  facts: Record<
    'note' | 'visitor' | 'latest' | 'company' | 'purpose' | 'host' | 'arrived',
    string
  >;
  choices: Record<Choice | 'all_left', string>;
  openApp: string;
  linkNote: string;
  page: {
    reason: string;
    badReason(limit: number): string;
    leftAt: string;
    badTime: string;
    mayHaveLeft: string;
    instead(choice: string): string;
    done: Record<Choice, (visitor: string) => Notice>;
    allLeft: Notice;
    handled: Notice;
    gone: Notice;
  };
}

export const en: Words = {
  locale: 'en-GB',
  headlines: {
    waiting: ({ visitor, location }) =>
      `${visitor} is at ${location} to see you`,
    escalated: ({ visitor, location, host }) =>
      `${visitor} is waiting at ${location} for ${host}`,
    arrived: ({ visitor, location }) => `${visitor} has arrived at ${location}`,
    group_arrived: ({ arrived, guests, location }) =>
      `${arrived} of ${guests} arrived at ${location}`,
    cancelled: ({ visitor, location }) =>
      `${visitor} is no longer waiting at ${location}`,
    held: ({ location }) => `A visit at ${location} needs security review`,
    held_at_desk: ({ location }) =>
      `A visitor at the ${location} desk needs security review`,
    overdue: ({ visitor, location }) => `Has ${visitor} left ${location}?`,
    group_overdue: ({ overdue, location }) =>
      `Have ${overdue} guests of your group left ${location}?`,
    roll_call: ({ location }) => `Roll call at ${location}`,
  },
  advice: {
    escalated: 'Please decide in the host’s place.',
    held: 'No one can admit this visitor until an administrator clears them.',
    held_at_desk:
      'They are waiting there now. No one can admit them until an administrator clears them.',
    overdue:
      'They were never checked out, so they are still on the list of people to look for in an emergency.',
    group_overdue:
      'They were never checked out, so they are still on the list of people to look for in an emergency. One answer checks them all out.',
    roll_call:
      'Your guests are on the list. Once you are safe, say where they are.',
  },
  facts: {
    note: 'Note from the desk',
    visitor: 'Visitor',
    latest: 'Latest to arrive',
    company: 'Company',
    purpose: 'Purpose',
    host: 'Host',
    arrived: 'Arrived',
  },
  choices: {
    accept: 'Accept',
    reject: 'Reject',
    left: 'They have left',
    all_left: 'They have all left',
  },
  openApp: 'Open in Anteroom',
  linkNote:
    'These links work for two hours with no sign-in, so don’t forward this e-mail.',
  page: {
    reason: 'Reason, for the desk (optional)',
    badReason: limit => `Use plain text of at most ${limit} characters.`,
    leftAt: 'When they left, if you know',
    badTime: 'Choose a time between their arrival and now.',
    mayHaveLeft:
      'They arrived over an hour ago and may have left. Accepting lists them as on site.',
    instead: choice => `${choice} instead`,
    done: {
      accept: visitor => [
        'Accepted',
        `${visitor} is checked in, and the desk has been told.`,
      ],
      reject: visitor => [
        'Rejected',
        `The desk has been told not to admit ${visitor}.`,
      ],
      left: visitor => [
        'Checked out',
        `Thank you. ${visitor} is no longer listed as on site.`,
      ],
    },
    allLeft: [
      'Checked out',
      'Thank you. These guests are no longer listed as on site.',
    ],
    handled: [
      'Already handled',
      'This visit has been answered or cancelled. There is nothing more to do.',
    ],
    gone: [
      'This link no longer works',
      'It has expired, or the visit is no longer yours to answer. Open Anteroom or ask the desk.',
    ],
  },
};
