import { nameWords } from '../names/index.ts';
import type { Column } from './imports.schema.ts';

/** What Outlook, Google, Entra ID, Active Directory and HR systems call each column. The best comes first. */
const HEADINGS: Record<Column, string> = {
  name: `full name, display name, name, employee name, staff name, worker, legal name, full legal name,
    contact name, visitor name, guest name, attendee name, visitor, guest, attendee, employee, person,
    anzeigename, vollständiger name, nom complet, nom, nombre completo, nombre, naam, 姓名, الاسم`,
  firstName: `first name, given name, legal first name, forename, first, vorname, prénom, voornaam`,
  lastName: `last name, surname, family name, legal last name, last, sn, nachname, familienname,
    nom de famille, apellidos, apellido, achternaam`,
  email: `work email, work email address, email work, primary work email, business email, company email,
    email, email address, mail, primary email, primary smtp address, email 1 value, email adresse,
    adresse email, adresse de messagerie, courriel, correo electrónico, correo, emailadres, 邮箱, 电子邮件,
    البريد الإلكتروني, user principal name`,
  phone: `work mobile, mobile, phone mobile, mobile phone, mobile number, mobile phone number, cell, cell phone, mobil, handy,
    mobiltelefon, portable, móvil, 手机, phone, phone number, work phone, phone work, business phone, office phone,
    primary phone, telephone, telephone number, tel, phone 1 value, telefon, telefonnummer,
    telefon geschäftlich, teléfono, telefoon, 电话, الهاتف`,
  department: `department, department name, dept, home department, organization department,
    organization 1 department, abteilung, département, service, departamento, afdeling, 部门, القسم, team`,
  buildings: 'building, buildings, gebäude, bâtiment, edificio',
  role: 'role, rolle, rol',
  status: 'employment status, employee status, position status, account enabled, enabled, active, status',
  company: `company, company name, organisation, organization, organization name, organization 1 name, employer,
    firma, unternehmen, société, entreprise, empresa, 公司`,
  day: 'visit date, date of visit, arrival date, date, day, datum, fecha, 日期',
  kind: 'kind, list, type, category',
  note: 'note, notes, reason, comment, comments, bemerkung, notiz, remarque, nota',
};

const MAX_HEADING_LENGTH = 80;
/** Titles and remarks may fill this many rows above the headings. */
export const MAX_TITLE_ROWS = 50;

/** Templates add remarks, as in "First Name [Required]". "Employee #" is not "Employee". */
const keyOf = (heading: string) =>
  nameWords(heading.replace(/\[.*?\]|\((required|optional)\)/gi, '').replace('#', ' number')).join('');

export interface Headings {
  /** The index of their row. */
  at: number;
  /** The positions of each column. A file may have several, such as a mobile and a desk phone. */
  positions: Map<Column, number[]>;
}

function positionsIn(row: readonly string[], wanted: readonly Column[]): Headings['positions'] {
  const keys = row.map((cell) => (cell && cell.length <= MAX_HEADING_LENGTH ? keyOf(cell) : ''));
  const positionsOf = (heading: string) => {
    const sought = keyOf(heading);
    return keys.flatMap((key, position) => (key === sought ? position : []));
  };
  const found = wanted.map((column) => [column, HEADINGS[column].split(',').flatMap(positionsOf)] as const);
  return new Map(found.filter(([, positions]) => positions.length > 0));
}

/** The row near the top that names the most columns, among them a name or an e-mail address. */
export function findHeadings(rows: readonly string[][], wanted: readonly Column[]): Headings | undefined {
  let best: Headings | undefined;
  for (const [at, row] of rows.slice(0, MAX_TITLE_ROWS + 1).entries()) {
    const positions = positionsIn(row, wanted);
    const namesPeople = positions.has('name') || positions.has('lastName') || positions.has('email');
    if (namesPeople && positions.size > (best?.positions.size ?? 0)) best = { at, positions };
  }
  return best;
}
