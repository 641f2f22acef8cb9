import { foldName } from '@visitor-sign/core/names';

// Everyone here is invented. Addresses end in .example, and phone numbers are from the ranges kept for fiction.
const list = (text: string) => text.trim().split(/,\s+/);

export const staffNames = list(`
  Inés Muñoz, Łukasz Sørensen, Priya Raman, Tom Whitfield, Mei Lin Chen, Kwame Boateng, Siobhán O'Connor,
  Yusuf Demir, Hannah Goldberg, Kenji Watanabe, Fatima Zahra Idrissi, Mateo Álvarez, Ingrid Halvorsen,
  Chidi Okonkwo, Zoë Nguyễn, Arjun Mehta, Elena Popescu, Daniel Kim, Layla Haddad, Pieter van den Berg,
  Aroha Ngata, Giulia Ferraro, Samuel Tesfaye, Katarzyna Nowak, João Carvalho, Noor Rahman, Jörg Weiß,
  Rhys Llewellyn, Anjali Nair, Dmitri Volkov, Grace Mwangi, Carlos Ortega, Min-jun Park, Emily Carter,
  Omar Farouk, Leilani Kahale, François Lefèvre, Thandiwe Dlamini, Wei Zhang, Sofia Papadaki,
  Marcus Johnson, Parisa Hosseini, Tuan Pham, Rachel Levine, Andrés Quispe, Maja Lindqvist,
  Harpreet Singh, Naomi Begay, Bence Tóth, Maricel Santos, Ibrahim Diallo, Yuki Tanaka, Daniel Kim,
  Oksana Kovalenko, Tyrone Brooks, Dewi Lestari, Pa Houa Vang, Ciarán Doyle, Valentina Rossi, Sukarti
`);

const givenNames = list(`
  Ana, Ben, Chloé, David, Esra, Felix, Gabriela, Hassan, Isla, Jamal, Keiko, Liam, Marta, Nikhil, Olga, Paolo,
  Quinn, Rosa, Stefan, Tariq, Uma, Viktor, Wanjiru, Xavier, Yara, Zain, Amélie, Björn, Clare, Diego, Emeka
`);

const familyNames = list(`
  Costa, Adeyemi, Brennan, Schneider, Yilmaz, Patel, Moreau, Kowalski, Nakamura, Hughes, Silva, Khan, Novak,
  Andersen, García, Mensah, Wong, Fischer, MacLeod, Rahimi, Bianchi, Tran, Evans, Ivanova, Cohen, Reyes,
  Sato, Murphy, Dubois, Osei, Jansen, Sharma, Walker, Petrov, Lindgren, Nasser, Baker
`);

export const partners = list(`
  Brightwater Marine, Kestrel Avionics, Norrland Energi, Ashby & Cole, Tidewell Labs, Meridian Survey,
  Okada Precision, Fairlane Capital, Castellan Insurance, Verdant Grid, Atelier Roux
`);

export const trades = list(
  'Apex Lifts, Coldstream Cooling, Brunt Electrical, Clearview Glazing, Redline Fire Safety',
);

const slug = (text: string, joint: string) =>
  foldName(text)
    .match(/[a-z]+/g)
    ?.join(joint);

export const emailOf = (name: string, company: string) => `${slug(name, '.')}@${slug(company, '')}.example`;

/** The lists' lengths share no factor, so over a thousand numbers each give a different name. */
export const nameOf = (number: number) =>
  `${givenNames[number % givenNames.length]} ${familyNames[number % familyNames.length]}`;
