/** Current English names, by the name in the GeoNames snapshot of 2020. */
// prettier-ignore
const CURRENT_NAMES: Record<string, string> = {
  'Al Hudaydah': 'Hodeidah', 'Ar Raqqah': 'Raqqa', 'As Sulaymaniyah': 'Sulaymaniyah',
  Basrah: 'Basra', Bhubaneshwar: 'Bhubaneswar', Chisinau: 'Chișinău', Chittagong: 'Chattogram',
  'Ða Lat': 'Da Lat', 'Dehra Dun': 'Dehradun', Fès: 'Fez', 'Fukui-shi': 'Fukui',
  'Gasteiz / Vitoria': 'Vitoria-Gasteiz', Genève: 'Geneva', Göteborg: 'Gothenburg',
  'Frankfurt am Main': 'Frankfurt',
  Groznyy: 'Grozny', Hargeysa: 'Hargeisa', "Homyel'": 'Homyel', Karagandy: 'Karaganda',
  Male: 'Malé', "Mek'ele": 'Mekelle', Misratah: 'Misrata', Mykolayiv: 'Mykolaiv',
  'Nay Pyi Taw': 'Naypyidaw', 'New York City': 'New York', 'Nizhniy Novgorod': 'Nizhny Novgorod',
  'Nur-Sultan': 'Astana', Odessa: 'Odesa', Orumiyeh: 'Urmia', 'Oujda-Angad': 'Oujda',
  'Palikir - National Government Center': 'Palikir', Panamá: 'Panama City', Pátra: 'Patras',
  'Ras Al Khaimah City': 'Ras Al Khaimah', 'Rostov-na-Donu': 'Rostov-on-Don', Sevilla: 'Seville',
  'Saint Petersburg': 'St Petersburg', 'San Fernando del Valle de Catamarca': 'Catamarca',
  'San Miguel de Tucumán': 'Tucumán', 'Santa Cruz de la Sierra': 'Santa Cruz',
  'Santiago de los Caballeros': 'Santiago', 'Santiago de Querétaro': 'Querétaro',
  'Las Palmas de Gran Canaria': 'Las Palmas', Taizz: 'Taiz', Thessaloníki: 'Thessaloniki',
  'Ulan Bator': 'Ulaanbaatar', 'Velikiy Novgorod': 'Veliky Novgorod',
  'Washington, D.C.': 'Washington', 'Xalapa de Enríquez': 'Xalapa', Zaporizhia: 'Zaporizhzhia',
};

// GeoNames romanises names in these countries with diacritics that English news omits.
const ROMANISED_COUNTRY_CODES = new Set(
  'AE AF BD BH EG ER ET IL IN IQ IR JO JP KP KR KW LB LY NP OM PK RU SA SD SY VN YE'.split(' '),
);

export function getCityName(name: string, countryCode: string): string {
  const plainName = ROMANISED_COUNTRY_CODES.has(countryCode)
    ? name.normalize('NFD').replace(/[\p{Mark}‘’]/gu, '')
    : name;
  return CURRENT_NAMES[plainName] ?? plainName;
}
