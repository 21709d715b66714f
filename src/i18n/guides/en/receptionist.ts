export const receptionist = {
  'walk-in': `# Register a walk-in

1. On **$t(common.tabs.Desk)**, choose **$t(desk.walkIn.title)**.
2. Type the visitor's details, or choose **$t(scan.button)**. Fields with a star are required.
3. Search for the host by name, and pick the purpose.
4. Choose **$t(desk.walkIn.submit)**.

When the host accepts, the screen turns to **$t(common.status.accepted)** and the visitor is checked in. You needn't wait: choose **$t(desk.waiting.next)**, and the answer shows on **$t(common.tabs.Desk)**.

## Good to know

- As you type a name, you are told if that person has an invitation for today or is on site already. For someone who has been here before, choose **$t(desk.offers.fillIn)**.
- If the form needs a signature, choose **$t(desk.signature.readAndSign)** and hand the device over.
- If you work at several locations, choose the name at the top of **$t(common.tabs.Desk)** to switch.`,

  'scan-card': `# Scan a business card or ID

1. In **$t(desk.walkIn.title)**, choose **$t(scan.button)**.
2. Fill the frame with the card, licence or passport, and take the photo. If the back has a barcode, that side reads best.
3. Check the fields marked **$t(desk.walkIn.fromScan)** with the visitor.

A scan fills only empty fields, and never sends the form. The photo is read on this device, then deleted. It is never uploaded.

## If it doesn't work

Lay the card flat, out of any glare, and try again. If you see **$t(scan.camera.blocked.title)**, allow the camera in the settings of the phone or browser. You can always type the details.`,

  waiting: `# When the host doesn't answer

After five minutes, or at once if no alert got through, the visitor is marked **$t(desk.call.title)**. Open them on **$t(common.tabs.Desk)** and choose:

- **$t(desk.call.title)** to dial the host and see their number.
- **$t(desk.waiting.remind)** to alert them again.
- **$t(desk.waiting.changeHost)** to ask a colleague. You can't pick yourself.
- **$t(desk.waiting.escalate)** to have them decide, as when the host said yes by phone.
- **$t(desk.cancel.title)** if the visitor leaves. The host gets your note.

## Other outcomes

- **$t(common.status.rejected)**: any reason stays hidden, as the visitor may see your screen. Choose **$t(desk.waiting.showReason)** to read it.
- **$t(common.visit.held)**: the administrators have been told. Ask the visitor to take a seat.`,

  'scan-qr': `# Check in a guest by QR code

1. On **$t(common.tabs.Desk)**, choose **$t(common.mainActions.ScanQr)**.
2. Point the camera at the guest's code, or use a hand scanner. They are checked in, and their host is told.
3. If the form still needs answers, take them now. Or choose **$t(desk.details.later)**, and then **$t(desk.details.take)** in the **$t(desk.lists.onSite.title)** list.

For a guest without their code, find them under **$t(desk.lists.expected.title)** and choose **$t(invites.expected.checkIn)**.

## If the code is refused

The screen says why. A code works at its own location, on its own day, and until two hours after the visit was due to end.

If it is for another day or has been used, **$t(invites.scan.walkIn)** opens the form already filled in. Anyone else can still be registered with **$t(desk.walkIn.title)**.`,

  badges: `# Print a badge

1. Check the visitor in.
2. Choose **$t(rollCall.badge.print)**. To print one later, open the visitor in the **$t(desk.lists.onSite.title)** list.
3. Pick your printer. The badge is made for 62 × 100 mm labels.

It shows the visitor's name and company, their host, the date and a QR code. Scanning that code offers checkout. It never checks anyone in.`,

  checkout: `# Check a visitor out

Use whichever is quickest:

- In the **$t(desk.lists.onSite.title)** list, swipe the visitor to the left, or choose the exit icon beside them.
- On **$t(common.tabs.Desk)**, choose **$t(desk.checkout.title)** and search for them.
- Choose **$t(common.mainActions.ScanQr)**, scan their badge or invitation, and confirm.

## The wrong person?

Choose **$t(common.undo)** in the message that appears, or press Ctrl+Z at a computer. For ten minutes, you can also open the visit in the log and choose **$t(ledger.visit.undo)**.

## Still listed the next day

They are marked **$t(common.visit.overdue)**, and their host is asked whether they left. When you check them out, you are asked when they went.`,

  log: `# Find or correct a visit

1. Open **$t(ledger.log.title)**. On a phone, its tab is **$t(common.tabs.Log)**.
2. Search by visitor, company or host, or filter by date, location, status or host.
3. Choose a visit to see its answers, and who did what under **$t(ledger.visit.timeline)**.

A receptionist sees the visits at their own locations, and those they host. An administrator sees them all.

## Correct a mistake

Open the visit and choose **$t(desk.details.CorrectVisit)**. You can do so until checkout, and the timeline shows that you did.`,
};
