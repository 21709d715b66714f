import { fold, type ColumnKey } from '@anteroom/contract';

/** The headings of HR systems, directories and other visitor products. Where a file has several, the earlier here wins. */
const HEADINGS: Record<ColumnKey, string> = {
  full_name: `full name, display name, name, cn, common name, preferred full name, legal name, employee, worker,
    visitor, guest, attendee, nombre completo, nombre y apellidos, nombre, nom, पूरा नाम, नाम, পুরো নাম, নাম`,
  first_name: `first name, given name, forename, first, legal first name, vorname, prénom, पहला नाम`,
  last_name: `last name, surname, family name, sn, last, legal last name, apellidos, apellido, nachname, उपनाम, পদবি`,
  email: `work email, work email address, business email, company email, email, email address, mail, mail address,
    email id, primary email, primary work email, primary smtp address, e-mail 1 - value, user principal name,
    correo electrónico, correo, e-mail-adresse, courriel, ई-मेल, ই-মেইল`,
  phone: `mobile, mobile number, mobile phone, mobile phone number, mobile no, cell, cell phone, phone, phone number,
    phone no, work phone, business phone, office phone, telephone, telephone number, tel, contact number,
    phone 1 - value, móvil, teléfono, telefon, मोबाइल, फ़ोन, फोन, মোবাইল, ফোন`,
  company: `company, company name, organisation, organization, organisation name, organization name, empresa, firma,
    कंपनी, কোম্পানি`,
  role: `role, rol, भूमिका, ভূমিকা`,
  locations: `locations, location, location name, office, office location, work location, primary location, site,
    physical delivery office name, ubicación, sede, standort, स्थान, অবস্থান`,
};

// Words that say whose detail it is. A manager's, a host's or an assistant's is someone else's, so it stays unknown.
const OWNER = /^(visitor|guest|attendee|invitee|employee|staff|user|your)('s)?/;
const REMARK = /[([](required|optional|read only)[)\]]/;

const lettersOf = (folded: string) =>
  folded.replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([key, list]) =>
    list
      .split(',')
      .map(
        (heading, rank) =>
          [lettersOf(fold(heading)), { key: key as ColumnKey, rank }] as const,
      ),
  ),
);

const LONGEST_HEADING = 100;

/** What a heading stands for, in any case, spacing or punctuation. */
export function meaningOf(heading: string) {
  if (heading.length > LONGEST_HEADING) return undefined;
  const plain = fold(heading).replace(REMARK, '').trim();
  return (
    MEANINGS.get(lettersOf(plain)) ??
    MEANINGS.get(lettersOf(plain.replace(OWNER, '')))
  );
}

export const looksLikeAddress = (cell: string) =>
  /^[^\s@,;|]+@[^\s@,;|]+$/.test(cell.trim());
