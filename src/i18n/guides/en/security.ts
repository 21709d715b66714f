export const security = {
  watchlist: `# Keep a watchlist

A visit by someone on the watchlist is held until an administrator reviews it.

1. Open **$t(security.title)**, then **$t(security.watchlist.title)**, and choose **$t(security.watchlist.add)**.
2. Enter the name and the **$t(security.entry.reason)**, which only administrators see.
3. Add an e-mail address or an ID number to hold them under any name, then choose **$t(common.save)**.

Visits that are already open are checked too. Accents and word order don't matter.

## Review a held visit

The administrators are alerted. The desk sees only **$t(common.visit.held)**, and the host isn't told. Open the visit in **$t(security.title)**, compare it with the entry, and choose:

- **$t(security.clear.action)**: the visit goes on as usual.
- **$t(security.refuse.action)**: they can't be checked in. Someone already inside stays on the safety list until they are checked out. This can't be undone.

Removing an entry doesn't release the visits that it holds. Review each of them.`,

  audit: `# See who did what

The audit trail records sign-ins, changes to staff, locations, forms and the watchlist, and every review, export, deletion and ID number shown.

1. Open **$t(security.title)**, then **$t(security.audit.title)**.
2. Narrow it by activity and by dates.
3. Choose **$t(ledger.export.title)** to keep those entries as a file. On a phone it is the download arrow at the top.

Entries can't be changed or deleted in the app.

## See a whole ID number

A visit shows only its last four characters. Choose the eye beside it and enter your password. The number shows for 30 seconds, and the audit trail records that you looked.`,

  retention: `# Remove personal data

Visitors' details are kept until you set a retention period. Each location has its own.

1. Open **$t(security.title)**, then **$t(security.retention.title)**, and pick the location.
2. Turn on **$t(security.retention.switch)** and fill in **$t(security.retention.days)**.
3. Check how many visits are affected now, then save. This can't be undone.

After those days, a finished visit loses the visitor's details, the purpose and the answers. Its host, status and times stay, so your figures don't change.

## When someone asks for their data

1. Open **$t(security.title)**, then **$t(security.person.title)**.
2. Search by name, or by a whole e-mail address or phone number.
3. Tick the visits that are theirs, and choose **$t(ledger.export.title)** or **$t(security.erase.action)**.`,
};
