export const admin = {
  'set-up': `# Set up your workplace

You start with one location and a short form, so the desk works at once. Three steps make it yours:

1. In **$t(manage.staff.title)**, invite your receptionists and hosts, or import them from a file.
2. In **$t(manage.form.title)**, check what visitors are asked.
3. On **$t(common.tabs.Desk)**, choose **$t(desk.walkIn.title)** and register a visitor with yourself as the host. You see both sides: the wait and the alert.

## Finding your way

On a phone, the screens for administrators are under **$t(common.tabs.Manage)**, and the round button is **$t(common.mainActions.PreRegister)**. On a wide screen they are all in the side bar.`,

  staff: `# Invite staff and set roles

1. Open **$t(manage.staff.title)** and choose **$t(manage.staff.inviteShort)**.
2. Enter the name and e-mail address, then pick the role and locations.
3. Choose **$t(manage.staff.send)**.

They get a code that lasts 7 days. They can be picked as a host before they ever sign in, because alerts reach them by e-mail.

## Roles

- **$t(common.roles.host)**: answers their own visitors and invites guests.
- **$t(common.roles.receptionist)**: also runs the desk at their locations.
- **$t(common.roles.admin)**: sees every visit and manages everything.

Turn on **$t(manage.member.fireWarden)** to let a host take the roll call at their locations.

## Change something later

Open the person and choose **$t(manage.member.edit)**. A new role holds at once. Until they join, you can also choose **$t(manage.member.resend)** or **$t(manage.member.withdraw)**. If you correct their e-mail address, the invitation goes to the new one and the old code stops working.`,

  'import-staff': `# Import staff from a file

Use a CSV or Excel file with a name and an e-mail address for each person. Phone, role and locations are optional. The limits are 20,000 rows and 10 MB.

1. In **$t(manage.staff.title)**, choose **$t(manage.staff.import)**, then **$t(imports.pick)**.
2. If a column was misread, choose **$t(imports.columns.match)** and say what it holds.
3. Look through **$t(imports.groups.add.label)**, **$t(imports.groups.change.label)** and **$t(imports.groups.skip.label)**. Nothing is saved yet.
4. Turn **$t(imports.invite.label)** on or off, and confirm with the button at the bottom.

To invite them later, choose **$t(manage.uninvited.inviteAll)** in **$t(manage.staff.title)**.

You can import a newer file at any time. People who aren't in it stay as they are, and an empty cell erases nothing.`,

  leavers: `# Deactivate someone who leaves

1. Open the person in **$t(manage.staff.title)** and choose **$t(manage.deactivate.action)**.
2. If they have open visits, pick a colleague under **$t(manage.deactivate.successor)**.
3. Confirm. They are signed out everywhere, and can't be picked as a host.

Their past visits stay in the log, and **$t(manage.member.reactivate)** brings them back. The last administrator can't be deactivated until another has joined.

For someone who has never joined and has no visits, choose **$t(manage.member.withdraw)** or **$t(manage.member.remove)** instead.`,

  locations: `# Add or close a location

1. Open **$t(manage.locations.title)** and choose **$t(manage.locations.add)**.
2. Enter its name and timezone. Its visits always show in its own local time.
3. Fill in **$t(manage.locations.address)** and **$t(manage.locations.notes)** if guests should find them in their invitation.
4. Choose **$t(common.save)**, then give the location to its receptionists in **$t(manage.staff.title)**.

To run another location's desk, choose the name at the top of **$t(common.tabs.Desk)**.

## Close a location

Open it and choose **$t(manage.locations.archive)**. No one may be on site, waiting or invited there. Its visits stay in the log, and **$t(manage.locations.restore)** opens it again.

**$t(manage.locations.delete)** is only for a location with no visits.`,

  forms: `# Change the check-in form

Each location has its own form, of up to 50 fields.

1. Open **$t(manage.form.title)**, and pick the location if you have several.
2. Choose **$t(manage.field.add)**, and give it a label and a type.
3. Turn on **$t(manage.field.required)** if a walk-in must answer it, then choose **$t(common.done)**.
4. Drag the fields into order, or use the arrows. **$t(manage.form.preview)** shows what the desk will see.
5. Choose **$t(manage.form.save)**.

## Good to know

- A **$t(manage.types.signature-acknowledge)** field shows a text, such as your safety rules, for the visitor to sign. Each visit keeps the wording that was signed.
- **$t(manage.field.ocrKey)** says which detail of a card goes into a field. To record IDs, add a text field and pick **$t(manage.ocrKeys.id_number)** there.
- **$t(manage.form.copy)** takes another location's form.
- If you rename or remove a field, past visits keep their answers under the old label.`,

  dashboard: `# Read the dashboard

**$t(common.tabs.Dashboard)** updates by itself. Choose the name at the top to see one location, or all.

- **$t(ledger.tiles.on_site)**: checked in and not yet checked out.
- **$t(ledger.tiles.checked_in_today)**: includes those who have left again.
- **$t(ledger.tiles.pending)**: waiting at the desk for an answer.
- **$t(ledger.tiles.expected_today)**: invited for today and not here yet.

Choose a tile to see its visits in the log. “Today” is each location's own day.

Below the tiles are the last seven days' check-ins and the **$t(ledger.dashboard.feed)**. When a visitor is waiting for your decision, choose **$t(ledger.dashboard.review)**.`,

  export: `# Export visits to CSV or Excel

1. Open **$t(ledger.log.title)** and choose **$t(ledger.export.title)**. The log's filters come along.
2. Set the dates, the location and the **$t(ledger.export.format)**. You see how many visits match.
3. Confirm with the button at the bottom. A phone opens its share sheet, and a browser downloads the file.

The file holds each visit's details and answers. Times are those of each location, and ID numbers are masked.

One file holds at most 50,000 visits. For more, export fewer dates at a time.

CSV puts an apostrophe before a number such as +442079460123 or 02079460123, and before anything that looks like a formula, so that a spreadsheet leaves it as typed. **$t(ledger.export.xlsx)** needs none, and adds none.`,

  delete: `# Delete a visit

1. Open the visit in **$t(ledger.log.title)**.
2. Choose **$t(ledger.delete.action)**, then **$t(ledger.delete.confirm)**.

Its answers and timeline go for good, and so do the visitor's details unless another visit uses them.

## Before you delete

- Someone who is on site drops off the safety list.
- An invited guest isn't told. To let them know, cancel the invitation first.`,
};
