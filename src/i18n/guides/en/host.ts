export const host = {
  answer: `# Accept or reject a visitor

When someone asks for you at the desk, you get a banner, a notification or an e-mail. Answer from any of them, or under **$t(host.myVisits.waiting.tab)** in **$t(common.tabs.MyVisits)**.

- **$t(host.actions.accept)** checks the visitor in, and tells the desk.
- **$t(host.actions.reject)** turns them away. If you give a reason, it is for the desk, and isn't sent to the visitor.

The first answer counts. **$t(common.errors.already_handled)** means that the visit was settled before yours arrived, perhaps by an administrator.

The link in an e-mail needs no sign-in and works for two hours, so don't forward it.

## A visitor who was never checked out

After midnight you are asked about them. If they have gone, choose **$t(host.actions.left)**.

A group is one question: **$t(host.actions.all_left)** checks out every guest of it who was still listed at midnight.`,

  alerts: `# Get alerts with the app closed

Open **$t(settings.title)**, then **$t(settings.notifications.title)**, and allow them. What reaches you depends on the device:

- **App open:** a banner, on any screen.
- **Android, app closed:** a notification, while **$t(host.background.label)** is on. After restarting the phone, open Anteroom once. If that screen warns of battery saving, turn it off for Anteroom.
- **iPhone, app closed:** an e-mail only, unless your organisation has added its own push service. Turn on notifications in your mail app.
- **Browser:** a notification while a tab stays open, and an e-mail if you aren't using that tab.

If no device shows the alert, or you haven't answered a waiting visitor in 30 seconds, you get an e-mail.

Add your phone number under **$t(settings.profile.title)**, so that the desk can call you too.`,

  invite: `# Invite a guest

1. Choose **$t(common.mainActions.PreRegister)**, the round button with a plus on a phone. A receptionist chooses **$t(host.myVisits.invite)** under **$t(host.myVisits.upcoming.tab)** in **$t(common.tabs.MyVisits)**.
2. Enter the guest's name and e-mail address.
3. Set the location, date, times and purpose. Times are those of the location, and an end before the start means the next day.
4. Pick the **$t(invites.form.language)**, and choose **$t(invites.form.send_one)**.

Your guest gets an e-mail with a QR code. One scan at the desk checks them in: you are told, and needn't accept.

The code works on that day, until two hours after the end. An administrator can also invite a guest for another host.`,

  'change-invite': `# Change or cancel an invitation

In **$t(common.tabs.MyVisits)**, open the guest under **$t(host.myVisits.upcoming.tab)**. You see whether their e-mail was sent.

- **$t(invites.detail.resend)** mails the same code again.
- **$t(invites.detail.share)** gives you a link to send any other way.
- **$t(invites.detail.reschedule)** mails the new time. The code stays the same.
- **$t(invites.detail.readdress)** sends a new code to the new address. The old code stops working.
- **$t(invites.cancel.label)** tells the guest by e-mail.

To ask someone back, open their visit under **$t(host.myVisits.past.tab)** and choose **$t(invites.again)**.`,

  groups: `# Invite a group

1. In **$t(common.mainActions.PreRegister)**, choose **$t(groups.title)**.
2. Type or paste one guest a line, with name and e-mail address, and choose **$t(groups.list.add)**. For a file, choose **$t(groups.list.fromFile)**.
3. If a column was misread, choose **$t(imports.columns.match)**. Correct or remove any guest who is marked.
4. Set the date, times and purpose, and send the invitations.

A group holds up to 1,000 guests, each with their own code. As they come in, one alert counts how many have arrived.

## Change of plan

Open the group under **$t(host.myVisits.upcoming.tab)** and choose **$t(groups.moveAll)** or **$t(groups.cancelAll)**. Open one guest to change only their invitation.`,

  series: `# Invite someone who comes often

1. In **$t(common.mainActions.PreRegister)**, enter the guest and the first date.
2. Under **$t(groups.repeat.label)**, pick **$t(groups.repeat.rhythms.daily)**, **$t(groups.repeat.rhythms.weekly)** or **$t(groups.repeat.rhythms.weekdays)**.
3. Set **$t(groups.repeat.until)**, and send the invitation. A series can run for up to a year.

Your guest gets one e-mail, and one code for all the dates.

## Change one date

Open the invitation, and pick the date under **$t(groups.repeat.allDates)**. **$t(invites.detail.reschedule)** and **$t(groups.repeat.cancelDate)** affect only that one. To end the series, tick **$t(groups.repeat.cancelEveryDate)** as you cancel.`,

  'fill-ahead': `# Let a guest fill in the form ahead

A guest can answer the location's questions, and sign, before they come. They need no app or account.

1. They open the link in their invitation.
2. They choose **Fill in your details ahead**, answer, and send the form.
3. Their invitation is marked **$t(invites.ready)**, and one scan is all they need at the desk.

For a series, the answers hold for every date. If a guest skips this, the desk takes any required answers when they arrive.`,

  away: `# Say that you are away

1. Open **$t(settings.title)** and choose **$t(host.away.title)**.
2. Set the **$t(host.away.lastDay)** and, if you like, a **$t(host.away.cover)**.
3. Choose **$t(common.save)**.

When someone asks for you, the desk sees that you are away and is offered your colleague. Invitations that you have already sent don't change.

It ends by itself. If you return early, open it again and choose **$t(host.away.back)**.`,
};
