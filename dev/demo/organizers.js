// Invented organizers. Their addresses use reserved example domains.
export const DEMO_ORGANIZERS = {
  daugava: {
    name: 'Daugava Moto Club',
    country: 'LV',
    description: {
      en: 'Track days for every level and the five-round Amber Cup, run by riders from Rīga.',
      lv: 'Treniņu dienas visiem līmeņiem un piecu posmu Dzintara kauss, ko rīko braucēji no Rīgas.',
      lt: 'Treniruočių dienos visiems ir penkių etapų Gintaro taurė, kurią rengia Rygos motociklininkai.',
      et: 'Rajapäevad igale tasemele ja viie etapiga Merevaigu karikas, mida korraldavad Riia sõitjad.',
    },
    phone: '+371 21 234 567',
    email: 'info@daugava-moto.example',
    website: 'daugava-moto.example',
    contacts: [
      { role: 'raceDirector', phone: '+371 21 234 568' },
      {
        role: 'entries',
        name: 'Race office',
        phone: '+371 21 234 569',
        email: 'entries@daugava-moto.example',
      },
    ],
    socials: [
      'facebook.com/',
      'instagram.com/',
      'youtube.com/@',
      'tiktok.com/@',
      'x.com/',
      't.me/',
    ].map(prefix => ({ url: `${prefix}daugava.moto.example` })),
  },
  zaibo: {
    name: 'Žaibo Trasa',
    country: 'LT',
    description: {
      en: 'Open track days at Nemuno žiedas, and trips to Poland.',
      lt: 'Atviros treniruotės Nemuno žiede ir išvykos į Lenkiją.',
    },
    email: 'labas@zaibo-trasa.example',
    website: 'zaibo-trasa.example',
  },
  laanemere: {
    name: 'Läänemere Ringrada',
    country: 'EE',
    description: {
      en: 'Riding school and club races in Estonia and Finland.',
      et: 'Sõidukool ja klubivõistlused Eestis ja Soomes.',
    },
    website: 'laanemere-ringrada.example',
  },
  kurzeme: { name: 'Kurzeme Pit Bike', country: 'LV', email: 'start@kurzeme-pitbike.example' },
  zemgale: { name: 'Zemgale Riders' },
};
