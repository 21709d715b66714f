export const en = {
  locale: 'en-GB',
  heading: {
    invited: (organisation: string) => `Your invitation to ${organisation}`,
    changed: (organisation: string) =>
      `Your visit to ${organisation} has changed`,
    cancelled: (organisation: string) =>
      `Your visit to ${organisation} is cancelled`,
  },
  greeting: (guest: string) => `Hello ${guest},`,
  lead: {
    invited: (host: string) =>
      `${host} has invited you. Show this code at reception when you arrive.`,
    changed: (host: string) =>
      `The plan for your visit with ${host} has changed. Your code stays the same.`,
    cancelled: (host: string) =>
      `Your visit with ${host} is cancelled, and your code will no longer check you in.`,
  },
  codeAlt: 'Your QR code for reception',
  openPass: 'Open your pass',
  passNote:
    'Your pass shows the code large, and lets you answer reception’s questions before you come. It needs no account or app.',
  replyNote: (host: string) => `Reply to this e-mail to reach ${host}.`,
  calendarTitle: (host: string, organisation: string) =>
    `Visit to ${host}, ${organisation}`,
  when: 'When',
  next: 'Next visit',
  nextDay: 'ends the next day',
  repeats: 'Repeats',
  everyDay: 'Every day',
  every: (days: string) => `Every ${days}`,
  until: (day: string) => `until ${day}`,
  notOn: 'Not on',
  alsoOn: 'Moved to',
  timezone: 'Timezone',
  where: 'Where',
  host: 'Your host',
  onArrival: 'When you arrive',
  pass: {
    title: 'Visitor pass',
    show: 'Show this code at reception',
    showToLeave: 'You are checked in. Show this code again when you leave.',
    cancelled: 'This invitation was cancelled',
    expired: 'This invitation has expired',
    used: 'Thank you for your visit',
    askHost: 'To come again, ask your host for a new invitation.',
    unknown: 'This isn’t a valid pass',
    unknownHelp:
      'Use the link in your latest e-mail, or ask your host to send it again.',
  },
  form: {
    open: 'Fill in your details ahead',
    reopen: 'Change your answers',
    done: 'Thank you. Reception has your details.',
    title: 'Before you come',
    lead: 'Answer now, and one scan checks you in. Your pass never shows your answers.',
    everyDate:
      'What you answer and sign holds for every date of this invitation.',
    replaces:
      'Your earlier answers are not shown. Each stays unless you give a new one.',
    check: 'Nothing is saved yet. Check the marked fields.',
    choose: 'Choose…',
    draw: 'Draw your signature',
    clear: 'Clear',
    type: 'Sign by typing your full name',
    or: 'or',
    send: 'Send to reception',
    back: 'Back to your pass',
  },
  details: { company: 'Company', phone: 'Phone' },
  problems: {
    required: 'This is required',
    invalid_email: 'Enter an address such as name@example.com',
    invalid_phone: 'Enter 7 to 15 digits, with a + in front if you like',
    invalid_option: 'Choose one of the options',
    reworded: 'This wording has just changed. Read it and send again.',
    invalid: 'This can’t be read. Enter it again.',
  },
  tooLong: (limit: string) => `Use at most ${limit} characters`,
};

export type Words = typeof en;
