import type { Language, Location } from '@anteroom/contract';
import type { Db } from '../../platform/database';

const FIELDS = [
  {
    ocr_key: 'full_name',
    type: 'text',
    labels: {
      en: 'Full name',
      es: 'Nombre completo',
      hi: 'पूरा नाम',
      bn: 'পুরো নাম',
    },
  },
  {
    ocr_key: 'company',
    type: 'text',
    labels: { en: 'Company', es: 'Empresa', hi: 'कंपनी', bn: 'কোম্পানি' },
  },
  {
    ocr_key: 'email',
    type: 'email',
    labels: {
      en: 'E-mail',
      es: 'Correo electrónico',
      hi: 'ई-मेल',
      bn: 'ই-মেইল',
    },
  },
  {
    ocr_key: 'phone',
    type: 'phone',
    labels: { en: 'Phone', es: 'Teléfono', hi: 'फ़ोन', bn: 'ফোন' },
  },
] as const;

export const insertStartingForm = (
  db: Db,
  location: Location,
  language: Language,
) =>
  db
    .insertInto('form_fields')
    .values(
      FIELDS.map(({ labels, ...field }, position) => ({
        ...field,
        org_id: location.org_id,
        location_id: location.id,
        label: labels[language],
        required: field.ocr_key === 'full_name',
        position,
      })),
    )
    .execute();
