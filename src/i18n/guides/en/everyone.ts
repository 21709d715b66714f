export const everyone = {
  'roll-call': `# Take a roll call in an evacuation

**Get to safety first.** Administrators, receptionists and fire wardens can take a roll call. It lists the visitors who are on site or waiting. **Staff are not on it.**

1. Choose the siren at the top of your home screen, then **$t(rollCall.start.action)**. If one has begun, choose **$t(rollCall.start.join)**.
2. Tick each visitor who is safe. Choose a name to call them or their host.
3. For someone who was never registered, choose **$t(rollCall.add.title)**. It is the person with a plus, at the top.
4. When you are done, use **$t(rollCall.end.hint)**, or **$t(rollCall.end.action)** on a wide screen. You can then share or print the report.

Several people can tick at once. With no connection, carry on: your ticks are sent when it returns, and only then are hosts alerted.

## If your guest is on the list

Open the alert and say where they are, such as **$t(rollCall.guests.answers.with_me)** or **$t(rollCall.guests.answers.inside)**. Whoever takes the roll call sees your answer. Only they can mark a guest safe.`,

  offline: `# When there is no connection

The top of your home screen shows **$t(common.connection.live)**, **$t(common.connection.reconnecting)** or **$t(common.connection.offline)**.

## What still works

- Lists that this device has already loaded, such as **$t(desk.lists.onSite.title)** and **$t(common.tabs.MyVisits)**. Each says how old it is.
- A roll call, from the last list that the device saved.
- These guides.

## What has to wait

Walk-ins, QR scans, checkouts, answers and invitations need the server. They aren't queued: you are told, and can try again later. Meanwhile, note on paper who comes and goes.

Anteroom reconnects and updates its lists by itself.`,

  account: `# Your password, language and profile

Open **$t(settings.title)** by choosing your initials.

- **$t(settings.profile.title)**: your name, and the phone number that the desk calls.
- **$t(settings.language)**: for the app, and for the e-mails that you get.
- **$t(settings.darkMode)**: turn it off for a light screen.
- **$t(settings.password.title)**: this signs out your other devices.
- **$t(settings.signOut.title)**: erases the lists saved on this device, and stops its alerts.

## Signing in

If you can't sign in, choose **$t(auth.signIn.forgot)** to get a code by e-mail. It lasts 15 minutes.

A browser signs you out after 12 hours, unless you tick **$t(auth.fields.keepSignedIn)**. Leave that off on a shared computer.`,
};
