import type { Role } from '@anteroom/contract';

// Everyone here is made up.

export const SAMPLE_PASSWORD = 'open-the-door';

export const PLACES = {
  london: {
    name: 'Head Office',
    timezone: 'Europe/London',
    address: '14 Tanner Yard, London SE1 3LF',
    arrival_notes:
      'Reception is on the second floor. Step-free access is from the yard.',
  },
  newYork: {
    name: 'New York Studio',
    timezone: 'America/New_York',
    address: '220 Cooper Row, Floor 9, New York, NY 10013',
  },
  lab: {
    name: 'Pune Research Lab',
    timezone: 'Asia/Kolkata',
    address: 'Plot 7, Science Park Road, Pune 411057',
    arrival_notes: 'Bring photo ID. Cameras stay in the lockers at the gate.',
    retention_days: 365,
  },
};
type Place = keyof typeof PLACES;

/** The first person in each role is the test login for it. */
export const STAFF: [name: string, role: Role, places: Place[]][] = [
  ['Alex Kovac', 'admin', ['london']],
  ['Rosa Ortiz', 'receptionist', ['london', 'lab']],
  ['Lena Fischer', 'host', ['london']],
  ['Sam Osei', 'host', ['london']],
  ['Priya Nair', 'host', ['london', 'lab']],
  ['Dan Whitlock', 'host', ['london']],
  ['Marcus Bell', 'receptionist', ['newYork']],
  ['Joanna Reyes', 'host', ['newYork']],
  ['Theo Lindgren', 'host', ['newYork']],
  ['Nadia Rahman', 'admin', ['lab']],
  ['Arjun Deshpande', 'host', ['lab']],
  ['Meera Kulkarni', 'host', ['lab']],
];

export const addressOf = (name: string) =>
  `${name.split(' ')[0]!.toLowerCase()}@halden.example`;

export const VISITORS: [name: string, company: string][] = [
  ['Mei Tanaka', 'Kestrel Labs'],
  ['Jonas Berg', 'Fjord Audit'],
  ['Farah Haddad', 'Cedar Search'],
  ['Tomás Rivera', 'Arcus'],
  ['Owen Pryce', 'Swift Couriers'],
  ['Chloé Marchand', 'Atelier Sept'],
  ['Ravi Menon', 'Menon Electrical'],
  ['Piotr Zieliński', 'Vistula Freight'],
  ['Sara Lindqvist', 'Fjord Audit'],
  ['Kofi Mensah', 'Harbor Insurance'],
  ['Ana Souza', 'Verde Catering'],
  ['Yusuf Demir', 'Kestrel Labs'],
  ['Hana Kim', 'Lumen Studio'],
  ['Amara Okafor', 'Brightwater Legal'],
  ["Niamh O'Neill", 'Tidewater Bank'],
  ['Zoë Müller', 'Alpen Optics'],
  ['Ishaan Verma', 'Deccan Instruments'],
  ['Grace Adeyemi', 'Northstar Health'],
  ['Luca Moretti', 'Ponte Design'],
  ['Tahmina Akter', 'Padma Textiles'],
  ['Ben Carter', 'Carter Lifts'],
  ['Elena Petrova', 'Brightwater Legal'],
  ['Diego Fuentes', 'Andes Logistics'],
];

export const PURPOSES = [
  'Meeting',
  'Meeting',
  'Interview',
  'Delivery',
  'Design review',
  'Maintenance',
  'Meeting',
];
