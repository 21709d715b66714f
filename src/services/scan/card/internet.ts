import { fold, wordsOf } from '../text/fold';
import type { Line } from '../text/layout';

const EMAIL =
  /[a-z\d][\w.+'-]{0,63}@(?:[a-z\d][a-z\d-]{0,62}\.){1,5}[a-z]{2,12}(?![a-z\d@])/gi;
const WEBSITE =
  /(?:https?:?\/\/|\bw{3}[. ] ?)[\w./-]+|\b[a-z\d][a-z\d-]{2,40}(?:\.[a-z\d-]{2,40}){0,3}\.(?:com|net|org|edu|gov|info|biz|app|dev|example|io|ai|co|in|uk|us|ca|au|de|fr|es|it|nl|se|ch|jp|br|tr)\b(?![.,]\w)[\w/-]*/gi;

const sharedHosts = new Set(
  wordsOf(`gmail googlemail yahoo ymail hotmail outlook live msn aol icloud me mac proton protonmail gmx web mail zoho yandex
    rediffmail rediff vsnl sify bsnl qq 163 naver orange wanadoo free libero uol bol comcast verizon att sbcglobal btinternet tonline`),
);
const SOCIAL_SITE =
  /linkedin|facebook|twitter|instagram|github|youtube|behance/i;
const domainEndings = new Set(
  wordsOf('com co net org edu ac gov nic res ad ne or go gob'),
);
const sharedMailboxes = new Set(
  wordsOf(`info contact contacto contato kontakt hello hi office mail email sales support admin enquiry enquiries inquiry
    marketing service services team help careers hr accounts booking bookings reception studio bilgi ventas vendas`),
);

/** Closes the gaps and restores the dots that recognition loses in an address. */
function mendAddresses(text: string): string {
  return text
    .replace(
      /(\w) ?(?:\(at\)|\[at\]|[©®](?=[a-z\d-]+\.[a-z]{2})(?!www)) ?(?=\w)/g,
      (all, before: string) => (/ [©®]/.test(all) ? all : `${before}@`),
    )
    .replace(
      /([\w.]{2}) @ ?(?=[\w-]+[., ]{1,2}[a-z]{2})(?![\w.-]+ ?@|www)/gi,
      (all, before: string, at: number) =>
        /(?:^|[^\w.])[\d.]+$/.test(text.slice(0, at + 2)) ? all : `${before}@`,
    )
    .replace(/(\w)@ (?=\w)/g, '$1@')
    .replace(
      /(@[\w.-]+?)(?: ?[.,] | [.,]|[, ])(com|net|org|edu|co|in|gov)\b(?![:@-])/gi,
      '$1.$2',
    )
    .replace(
      /(@[\w.-]+\.(?:co|com|ac|org|net|gov|edu))(?:[.,] |[, ])?(in|uk|za|jp|nz|au|br|tr)\b(?![:@.-]\w)/gi,
      '$1.$2',
    )
    .replace(/(@[\w-]{3,})(?:[.,] | \.|,)([a-z]{2,7})\b/g, '$1.$2')
    .replace(/(@[\w-]{3,})(com)(?![\w.-])/gi, '$1.$2')
    .replace(/(@[\w.-]+\.)(?:corn|c0m|cam|con|eom)\b(?!\.)/gi, '$1com')
    .replace(/\b(e-?mail)[.-]+(?=\w[\w.-]*@)/gi, '$1 ')
    .replace(/(^|[\s:])(?!e?mail)([a-z]{2,}[._]) (?=[a-z][\w.]*@)/g, '$1$2');
}

/** The label of a host that its owner chose: "acme" in "mail.acme.co.uk". */
function ownLabels(host: string): string[] {
  const labels = host
    .toLowerCase()
    .replace(/^(?:https?:?\/\/)?(?:w{3}[. ]? ?)?/, '')
    .replace(/\/.*/, '')
    .split('.');
  const own = (labels.length > 1 ? labels.slice(0, -1) : labels)
    .map(fold)
    .filter(label => !domainEndings.has(label));
  return own.some(label => label !== 'mail' && sharedHosts.has(label))
    ? []
    : own
        .filter((label, index) => label.length > 2 || index === own.length - 1)
        .filter(Boolean);
}

export interface Email {
  address: string;
  /** The folded letters before the @; empty for a shared mailbox such as info@. */
  mailbox: string;
  /** Empty at a host that anyone can use, such as gmail.com. */
  domains: string[];
}

export interface Internet {
  emails: Email[];
  /** Folded labels of the card's own e-mail and web hosts. */
  domains: string[];
}

function toEmail(written: string): Email {
  const address = written.toLowerCase();
  const [local = '', host = ''] = address.split('@');
  const mailbox = local.replace(/[^a-z]/g, '');
  return {
    address,
    mailbox: sharedMailboxes.has(mailbox) ? '' : mailbox,
    domains: ownLabels(host),
  };
}

export function findInternet(lines: Line[]): Internet {
  const texts = lines.map(line => mendAddresses(line.text));
  const emails = texts.flatMap(text =>
    [...text.matchAll(EMAIL)]
      // An accented letter just before the match is a misread part of the address.
      .filter(match => !/\p{L}/u.test(text.charAt(match.index - 1)))
      .map(match => toEmail(match[0])),
  );
  const sites = texts.flatMap(
    text => text.replace(EMAIL, ' ').match(WEBSITE) ?? [],
  );
  return {
    emails,
    domains: [
      ...new Set([
        ...emails.flatMap(email => email.domains),
        ...sites.filter(site => !SOCIAL_SITE.test(site)).flatMap(ownLabels),
      ]),
    ],
  };
}

const outline = (text: string) =>
  text.replace(/rn/g, 'm').replace(/[i1]/g, 'l').replace(/0/g, 'o');

/** Mends look-alike letters where the owner's name, in its larger print, or a well-known host shows the spelling. */
export function respell(address: string, nameKeys: string[]): string {
  const pairs = nameKeys.flatMap(first =>
    nameKeys.flatMap(second => [first + second, first.charAt(0) + second]),
  );
  const known = [...nameKeys, ...pairs, ...sharedHosts];
  return address.replace(
    /[a-z\d]{4,}/g,
    part => known.find(word => outline(word) === outline(part)) ?? part,
  );
}

/** The line with a bar in place of each address and social handle. */
export const withoutInternet = (text: string) =>
  mendAddresses(text)
    .replace(/\S*@\S+/g, '|')
    .replace(WEBSITE, '|');
